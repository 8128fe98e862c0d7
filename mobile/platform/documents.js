import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** The bytes of a document that the user picked. */
export const readPickedDocument = ({ uri }) => new File(uri).bytes();

/** Hands a text to the user as a file, through the share sheet. */
export const offerDocument = async (name, mimeType, text) => {
  const file = new File(Paths.cache, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType });
};
