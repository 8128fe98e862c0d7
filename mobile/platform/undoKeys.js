/** Reports a keyboard's "undo" and "redo" until the returned function is called. A phone has no such keys. */
export const listenForUndoKeys = () => () => {};
