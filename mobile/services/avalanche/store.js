import { createStore } from "zustand/vanilla";

/**
 * The last copy of the server's `report` (with the phone's `fetchedAt`) and of its region `shapes`, or null.
 * `error` is why the last refresh failed. `isUnsaved` says that the copy would not survive a restart.
 */
export const avalancheStore = createStore(() => ({
  report: null,
  shapes: null,
  isRestored: false,
  isRefreshing: false,
  isUnsaved: false,
  error: null,
}));
