import { launchCamera, launchImageLibrary } from "react-native-image-picker";
import { forbidden } from "#core/refusal";
import { t } from "../i18n";

const photosIn = ({ assets = [], errorCode }) => {
  if (errorCode) throw forbidden(t(`files.pickerErrors.${errorCode}`));
  return assets.map(({ uri, fileName, type, width, height }) => ({
    uri,
    name: fileName ?? "photo.jpg",
    mime: type ?? "image/jpeg",
    width,
    height,
  }));
};

/** Each gives `{ uri, name, mime, width, height }` for at most `room` photos. */
export const PHOTO_SOURCES = {
  photos: async (room) =>
    photosIn(await launchImageLibrary({ mediaType: "photo", selectionLimit: room })),
  camera: async () => photosIn(await launchCamera({ mediaType: "photo" })),
};
