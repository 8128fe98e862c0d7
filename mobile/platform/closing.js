/** Has a browser ask before its tab is closed, until the returned function is called. A phone cannot ask. */
export const askBeforeClosing = () => () => {};
