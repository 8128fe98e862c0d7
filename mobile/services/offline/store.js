import { INITIAL_STATE } from "@alpine-tours/core/offline/offlineAreas.js";
import { createStore } from "zustand/vanilla";

/** The offline areas and their stored tiles; INITIAL_STATE describes the fields. */
export const offlineStore = createStore(() => INITIAL_STATE);
