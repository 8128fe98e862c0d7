import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { listenForUndoKeys } from "../platform/undoKeys";

/** Gives the keyboard's undo and redo to an editor's `{ undo, redo }`. Pass null while a form needs them. */
export const useUndoKeys = editor => {
  const { undo, redo } = editor ?? {};
  useFocusEffect(useCallback(() => undo && listenForUndoKeys(command => ({ undo, redo })[command]()), [undo, redo]));
};
