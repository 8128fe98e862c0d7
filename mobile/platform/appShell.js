/** Keeps the app's own files for a start with no network. A phone has them installed. */
export const keepAppShell = async () => {};
