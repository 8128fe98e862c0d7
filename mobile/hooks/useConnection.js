import { useStore } from "zustand";
import { SERVER_URL } from "../api/http";
import { connectionStore } from "../services/connection";

/** `{ status, isMetered, mapVersion, serverUrl }`; the status is "unknown" until the first check ends. */
export const useConnection = () => ({ ...useStore(connectionStore), serverUrl: SERVER_URL });
