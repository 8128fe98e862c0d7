import { useStore } from "zustand";
import {
  discardRecording,
  finishRecording,
  keepTypedDetails,
  pauseRecording,
  record,
  recorderStore,
  saveRecording,
  typedDetails,
} from "../services/recording/recorder";

/** The state of `recorderStore`, or what `select` picks from it. The whole state renders on each point. */
export const useRecorder = select => useStore(recorderStore, select);

export const recorderActions = {
  record,
  pause: pauseRecording,
  finish: finishRecording,
  save: saveRecording,
  discard: discardRecording,
  typedDetails,
  keepTypedDetails,
};
