import { Image } from "react-native";
import { pickDocuments } from "./pickDocuments";

// A picture that the browser cannot decode gets no size, and travels as it is.
const measured = (photo) =>
  new Promise((resolve) =>
    Image.getSize(
      photo.uri,
      (width, height) => resolve({ ...photo, width, height }),
      () => resolve(photo),
    ),
  );

// react-native-image-picker loses names here, and its camera loads a stylesheet from a public CDN.
// A phone's browser offers the camera by itself.
export const PHOTO_SOURCES = {
  photos: async () => Promise.all((await pickDocuments("image/*")).map(measured)),
};
