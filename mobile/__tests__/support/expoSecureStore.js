// A stand-in for the keychain. It outlives jest.resetModules() as the real one outlives an app.
export const keychain = (globalThis.keychainStandIn ??= new Map());

export const getItemAsync = async key => keychain.get(key) ?? null;
export const setItemAsync = async (key, text) => void keychain.set(key, text);
export const deleteItemAsync = async key => void keychain.delete(key);
