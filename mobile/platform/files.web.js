import { createStore, del, get, promisifyRequest, set } from "idb-keyval";

// One IndexedDB record per file, keyed by its path. A transaction is atomic by itself.
const store = createStore("alpine-tours", "files");

const inside = folder => IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);

/** A file's bytes, or null if it is absent. */
export const readBytes = async path => (await get(path, store)) ?? null;

/** A file's text, or null if it is absent. */
export const readText = async path => {
  const bytes = await readBytes(path);
  return bytes && new TextDecoder().decode(bytes);
};

/** A file's size in bytes, or null if it is absent. */
export const fileSize = async path => (await readBytes(path))?.length ?? null;

/** Writes bytes or text. After a crash the file is either the old one or the new one. */
export const writeAtomically = (path, content) =>
  // A view is copied, or the browser would store the whole buffer behind it.
  set(path, typeof content === "string" ? new TextEncoder().encode(content) : content.slice(), store);

/** Deletes a file, or a folder with all that it holds. An absent one is no error. */
export const remove = async path => {
  await Promise.all([del(path, store), del(inside(path), store)]);
};

/** The names of the files and folders directly in a folder; none if it is absent. */
export const list = async folder => {
  const paths = await store("readonly", files => promisifyRequest(files.getAllKeys(inside(folder))));
  return [...new Set(paths.map(path => path.slice(folder.length + 1).split("/")[0]))];
};

/** The storage that is still free, in bytes. Browsers tell only pages served over HTTPS or from localhost. */
export const freeBytes = async () => {
  const estimate = await navigator.storage?.estimate();
  return estimate ? estimate.quota - estimate.usage : Infinity;
};

/** Asks that the files are never evicted, and answers whether the browser agreed. */
export const askToKeepFiles = async () => (await navigator.storage?.persist()) ?? false;

const claim = options =>
  new Promise(resolve => {
    // The lock is held for as long as the page lives.
    navigator.locks.request("alpine-tours-files", options, lock => {
      resolve(lock !== null);
      return lock && new Promise(() => {});
    });
  });

/** Waits until no other tab writes the files, calling `onWait` if one does, and answers whether it had to. */
export const claimFiles = async onWait => {
  if (!navigator.locks || (await claim({ ifAvailable: true }))) return false;
  onWait();
  return claim({});
};

/** For long loops over files. IndexedDB never blocks the page, so there is nothing to wait for. */
export const letScreenDraw = async () => {};

/** Whether the browser may delete the files when storage runs low. */
export const mayFilesBeEvicted = async () => !(await navigator.storage?.persisted());
