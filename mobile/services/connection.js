import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import { getHealth } from "../api/health";
import { watchUnreachable } from "../api/http";

const RECHECK_MS = { online: 30_000, offline: 10_000 };

/** `status` is "online" only while our backend answers; a signal alone is not enough. */
export const connectionStore = createStore(() => ({
  status: "unknown",
  isMetered: false,
  mapVersion: null,
  catalogueRevision: null,
}));

let pendingCheck = null;
let recheckTimer = null;
let isWatching = false;

const askBackend = async () => {
  const health = await getHealth();
  const status = health ? "online" : "offline";
  const known = connectionStore.getState();
  const { mapVersion, catalogueRevision } = health ?? known;
  const next = { ...known, status, mapVersion, catalogueRevision };
  pendingCheck = null;
  clearTimeout(recheckTimer);
  // In the background nobody looks, and each check wakes the radio.
  if (isWatching && AppState.currentState !== "background")
    recheckTimer = setTimeout(checkConnection, RECHECK_MS[status]);
  if (!shallow(known, next)) connectionStore.setState(next);
  return status === "online";
};

/** Asks the backend now, and resolves to whether it answered. Calls at the same time share one request. */
export const checkConnection = () => (pendingCheck ??= askBackend());

/** Keeps the store current until the returned function is called. */
export const watchConnection = () => {
  isWatching = true;
  // NetInfo's own probe would call Google.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetInfo = NetInfo.addEventListener(async ({ type, details }) => {
    const isMetered = type === "cellular" || Boolean(details?.isConnectionExpensive);
    if (isMetered !== connectionStore.getState().isMetered) connectionStore.setState({ isMetered });
    // A check under way began on the network before this one.
    await pendingCheck;
    if (isWatching) checkConnection();
  });
  const appState = AppState.addEventListener("change", state => state === "active" && checkConnection());
  watchUnreachable(checkConnection);
  checkConnection();
  return () => {
    isWatching = false;
    clearTimeout(recheckTimer);
    watchUnreachable(null);
    stopNetInfo();
    appState.remove();
  };
};
