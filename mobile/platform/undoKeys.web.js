export const listenForUndoKeys = onCommand => {
  const listen = event => {
    const key = (event.ctrlKey || event.metaKey) && event.key.toLowerCase();
    if (key !== "z" && key !== "y") return;
    event.preventDefault();
    onCommand(key === "y" || event.shiftKey ? "redo" : "undo");
  };
  window.addEventListener("keydown", listen);
  return () => window.removeEventListener("keydown", listen);
};
