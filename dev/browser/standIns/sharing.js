// A sharing adapter for the browser preview: a file is downloaded, and a text is offered for copying.

export function createSharingStandIn() {
  return {
    shareText: async ({ title, message }) => void window.prompt(title, message),
    async shareFile({ uri, title, mimeType }) {
      const blob = new Blob([await (await fetch(uri)).blob()], { type: mimeType });
      Object.assign(document.createElement('a'), {
        href: URL.createObjectURL(blob),
        download: title,
      }).click();
    },
  };
}
