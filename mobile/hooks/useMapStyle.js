import { seasonAt, styleAt } from "@alpine-tours/core/map-view/season.js";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { styleChoiceStore } from "../services/mapChoices";

// An app can sleep through the first of December.
const subscribe = listener => {
  const appState = AppState.addEventListener("change", listener);
  const unsubscribe = styleChoiceStore.subscribe(listener);
  return () => {
    appState?.remove();
    unsubscribe();
  };
};

const currentStyle = () => styleAt(new Date(), styleChoiceStore.getState().value);

const setStyle = style => styleChoiceStore.save({ style, seasonId: seasonAt(new Date()).id });

/** `{ style, setStyle }`: the season's style, or the one that the user picked this season. */
export const useMapStyle = () => ({ style: useSyncExternalStore(subscribe, currentStyle), setStyle });
