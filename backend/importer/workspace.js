import { closeSync, fsyncSync, mkdirSync, openSync, renameSync, rmSync } from "node:fs";
import path from "node:path";
import { setTimeout } from "node:timers/promises";
import Database from "better-sqlite3";
import { regionsDir } from "../region/regionFolder.js";

const RETRY_MS = 250;
const STOP_SIGNALS = ["SIGINT", "SIGTERM"];

// SQLite's file lock is the operating system's, so it ends with a killed process and never goes stale.
const takeLock = async (file, onWait) => {
  const lock = new Database(file, { timeout: 0 });
  for (;;) {
    try {
      return lock.exec("PRAGMA journal_mode = OFF; BEGIN EXCLUSIVE");
    } catch (error) {
      if (error.code !== "SQLITE_BUSY") throw error;
      onWait();
      await setTimeout(RETRY_MS);
    }
  }
};

/**
 * Runs `work(folder)` with an empty scratch folder beside the regions, one import at a time.
 * What a killed import left there is deleted first.
 */
export const withWorkspace = async (dataDir, onProgress, work) => {
  mkdirSync(regionsDir(dataDir), { recursive: true });
  const lock = await takeLock(path.join(dataDir, "import.lock"), () => onProgress("Waiting for another import to end"));
  const folder = path.join(regionsDir(dataDir), ".import");
  const clear = () => rmSync(folder, { recursive: true, force: true });
  const onSignal = signal => {
    clear();
    process.kill(process.pid, signal);
  };
  for (const signal of STOP_SIGNALS) process.once(signal, onSignal);
  try {
    clear();
    mkdirSync(folder);
    return await work(folder);
  } finally {
    for (const signal of STOP_SIGNALS) process.off(signal, onSignal);
    clear();
    lock.close();
  }
};

/** Moves a finished file into place in one step, after making sure that a power cut cannot leave it hollow. */
export const swapIn = (finished, target) => {
  const fd = openSync(finished, "r+");
  try {
    fsyncSync(fd);
  } finally {
    closeSync(fd);
  }
  renameSync(finished, target);
};
