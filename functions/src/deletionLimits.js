// A commit holds 10 MiB, and the size of each deleted document counts toward that.

/** The most documents of up to 1 MiB, such as photos and sessions, that one commit deletes. */
export const LARGE_DOCUMENT_PAGE_SIZE = 8;
