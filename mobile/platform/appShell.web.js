/** Keeps the app's own files for a start with no network. Browsers allow it over HTTPS and from localhost. */
export const keepAppShell = async () => {
  if (!__DEV__) await navigator.serviceWorker?.register("/service-worker.js");
};
