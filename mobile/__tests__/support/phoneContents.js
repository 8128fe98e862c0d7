import AsyncStorage from "@react-native-async-storage/async-storage";
import { isUtf8 } from "node:buffer";
import fs from "node:fs";
import path from "node:path";
import { disk } from "./expoFileSystem";
import { keychain } from "./expoSecureStore";

/** All that the app keeps on the phone, as JSON. A file is its text, or `{ base64 }`. */
export const readPhone = async () => {
  const files = {};
  for (const name of fs.readdirSync(disk.documents, { recursive: true }).sort()) {
    const file = path.join(disk.documents, name);
    if (!fs.statSync(file).isFile()) continue;
    const bytes = fs.readFileSync(file);
    files[name] = isUtf8(bytes) ? bytes.toString() : { base64: bytes.toString("base64") };
  }
  const storage = Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  return { keychain: Object.fromEntries(keychain), storage, files };
};

/** Makes the phone hold what `readPhone` gave, and nothing else. */
export const fillPhone = async contents => {
  keychain.clear();
  for (const [key, text] of Object.entries(contents.keychain)) keychain.set(key, text);
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries(contents.storage));
  disk.erase();
  for (const [name, content] of Object.entries(contents.files)) {
    const file = path.join(disk.documents, name);
    fs.mkdirSync(path.dirname(file), { recursive: true });
    fs.writeFileSync(file, content.base64 ? Buffer.from(content.base64, "base64") : content);
  }
};
