// A ManualVisit, `{ marker, visitedAt, note }`, records a marker that the user found on foot.
import { z } from 'zod';

export const MAX_NOTE_LENGTH = 1000;
// The limit in firestore.rules. It leaves room for notes that were combined.
const MAX_STORED_NOTE_LENGTH = 5000;

export const noteFormSchema = z.object({
  note: z.string().trim().max(MAX_NOTE_LENGTH, 'Keep the note to 1,000 characters.'),
});

/** Combines two independent ManualVisits of one marker, so that neither note is lost. */
export function combineManualVisits(first, second) {
  const [earlier, later] = first.visitedAt <= second.visitedAt ? [first, second] : [second, first];
  const note = earlier.note.includes(later.note) ? earlier.note : `${earlier.note}\n\n${later.note}`;
  return { ...earlier, note: note.trim().slice(0, MAX_STORED_NOTE_LENGTH) };
}
