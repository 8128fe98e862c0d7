import { readBytes } from "./files";

/** The bytes of a picture that the image manipulator saved. */
export const savePicture = async (image, options) => {
  const { uri, base64 } = await image.saveAsync({ ...options, base64: true });
  return { uri, bytes: Uint8Array.from(atob(base64), letter => letter.charCodeAt(0)) };
};

/** An address that an Image can show a stored photo from. Unlike an object URL, it needs no release. */
export const storedPhotoUri = async path => {
  const blob = new Blob([await readBytes(path)], { type: "image/jpeg" });
  return new Promise(resolve => {
    const reader = new FileReader();
    reader.onloadend = () => resolve(reader.result);
    reader.readAsDataURL(blob);
  });
};
