import { readdir } from "node:fs/promises";

/** Imports every module in a folder, in the order of their names, as `[name, module]` pairs. */
export const importFolder = async folderUrl => {
  const modules = [];
  for (const file of (await readdir(folderUrl)).filter(name => name.endsWith(".js")).sort()) {
    modules.push([file.slice(0, -".js".length), await import(new URL(file, folderUrl).href)]);
  }
  return modules;
};
