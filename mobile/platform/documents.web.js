/** The bytes of a document that the user picked. */
export const readPickedDocument = async ({ file }) => new Uint8Array(await file.arrayBuffer());

/** Hands a text to the user as a file, by a download. */
export const offerDocument = async (name, mimeType, text) => {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  URL.revokeObjectURL(href);
};
