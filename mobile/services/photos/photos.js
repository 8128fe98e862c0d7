import { MAX_PHOTO_SIDE_PX } from "@alpine-tours/core/own-tours/limits.js";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import uuid from "react-native-uuid";
import { savePicture, storedPhotoUri } from "../../platform/photos";
import { toursOf } from "../myTours/member";

const JPEG = { format: SaveFormat.JPEG, compress: 0.85 };

/** The addresses of the pictures that the user picks, `limit` at most where the system's picker can be told. */
export const pickPictures = async limit => {
  const options = {
    mediaTypes: "images",
    allowsMultipleSelection: true,
    selectionLimit: limit,
    orderedSelection: true,
  };
  const { assets } = await launchImageLibraryAsync(options);
  return (assets ?? []).map(({ uri }) => uri);
};

/** A picture as `{ id, uri, bytes }`: a JPEG far below the size limit, and without the camera's metadata. */
export const preparePhoto = async uri => {
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    // Measured once decoded, because pickers report a turned photo's sides either way round.
    image = await context.renderAsync();
    const side = image.width >= image.height ? "width" : "height";
    if (image[side] > MAX_PHOTO_SIDE_PX) {
      image.release();
      image = await context.resize({ [side]: MAX_PHOTO_SIDE_PX }).renderAsync();
    }
    return { id: uuid.v4(), ...(await savePicture(image, JPEG)) };
  } finally {
    image?.release();
    context.release();
  }
};

/** An address for one of the member's stored photos. One from another device is downloaded first, and then kept. */
export const ownPhotoUri = async (tourId, photoId) => {
  const path = await toursOf().fetchPhoto(tourId, photoId);
  return path && storedPhotoUri(path);
};
