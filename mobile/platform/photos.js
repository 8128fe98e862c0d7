import { File, Paths } from "expo-file-system";

/** The bytes of a picture that the image manipulator saved. */
export const savePicture = async (image, options) => {
  const { uri } = await image.saveAsync(options);
  return { uri, bytes: await new File(uri).bytes() };
};

/** An address that an Image can show a stored photo from. */
export const storedPhotoUri = async path => new File(Paths.document, path).uri;
