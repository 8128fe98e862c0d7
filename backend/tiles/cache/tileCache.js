import { mkdirSync, readdirSync, rmSync } from "node:fs";
import path from "node:path";
import { LRUCache } from "lru-cache";
import { TileStore } from "./tileStore.js";

const MEMORY_BYTES = 16 * 2 ** 20;
// A tile that stays popular is read from disk now and then, which keeps it young there.
const MEMORY_TTL_MS = 600_000;
const STORE_FILE = /^[0-9a-f]+\.sqlite(-wal|-shm)?$/;
const DAMAGE_CODE = /^SQLITE_(CORRUPT|NOTADB)/;

/** Names a tile in one style and format. */
export const tileKey = ({ style, format, z, x, y }) => `${style}/${z}/${x}/${y}.${format}`;

/**
 * The drawn tiles of one map version: the hottest in memory, the rest on disk, where it replaces other versions.
 * A full, locked or damaged disk cache is reported to `onError` and counts as a miss.
 */
export class TileCache {
  #memory = new LRUCache({ maxSize: MEMORY_BYTES, sizeCalculation: tile => tile.bytes.length, ttl: MEMORY_TTL_MS });
  #store = null;
  #isClosed = false;
  #options;

  constructor({ folder, version, maxBytes, onError }) {
    this.#options = { folder, fileName: `${version}.sqlite`, maxBytes, onError };
  }

  get usedBytes() {
    return this.#onDisk(store => store.usedBytes) ?? 0;
  }

  /** `{ bytes, crc32 }` of `{ style, format, z, x, y }`, or undefined. */
  read(tile) {
    const key = tileKey(tile);
    const remembered = this.#memory.get(key);
    if (remembered) return remembered;
    const stored = this.#onDisk(store => store.read(key));
    if (stored) this.#memory.set(key, stored);
    return stored;
  }

  /** A stored tile's length in bytes, or undefined. */
  sizeOf(tile) {
    return this.#onDisk(store => store.sizeOf(tileKey(tile)));
  }

  write(tile, picture) {
    this.#onDisk(store => store.write(tileKey(tile), picture));
  }

  /** Later reads miss, so that work left over from this version cannot reopen it and remove its successor. */
  close() {
    this.#isClosed = true;
    this.#release();
  }

  #release() {
    this.#store?.close();
    this.#store = null;
  }

  #onDisk(action) {
    if (this.#isClosed) return undefined;
    try {
      this.#store ??= this.#open();
      return action(this.#store);
    } catch (error) {
      if (DAMAGE_CODE.test(error.code)) {
        this.#release();
        this.#removeStores(() => true);
      }
      this.#options.onError(error);
      return undefined;
    }
  }

  #open() {
    const { folder, fileName, maxBytes } = this.#options;
    mkdirSync(folder, { recursive: true });
    this.#removeStores(name => !name.startsWith(fileName));
    return new TileStore(path.join(folder, fileName), maxBytes);
  }

  #removeStores(isUnwanted) {
    const { folder } = this.#options;
    for (const name of readdirSync(folder)) {
      if (STORE_FILE.test(name) && isUnwanted(name)) rmSync(path.join(folder, name), { force: true });
    }
  }
}
