import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { sizeAt } from "./fileShelf";

const WHATSAPP_PHOTO_BYTES = 5_000_000;
// At this size and quality even pure noise makes a JPEG that WhatsApp takes.
const LONGEST_SIDE = 2048;
const QUALITY = 0.8;

const saveAs = async (image, format, { name }) => ({
  uri: (await image.saveAsync({ format, compress: QUALITY })).uri,
  name: `${name.replace(/\.\w+$/, "")}.${format === SaveFormat.JPEG ? "jpg" : format}`,
  mime: `image/${format}`,
});

/** A copy that fits WhatsApp. Encoding it anew also drops where it was taken. */
export const compressPhoto = async (photo) => {
  const { uri, mime, width, height } = photo;
  if (!width || mime === "image/gif") return photo;
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE)
    context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  const image = await context.renderAsync();
  try {
    // Screenshots stay sharp, and logos transparent.
    const lossless = mime === "image/png" && (await saveAs(image, SaveFormat.PNG, photo));
    if (lossless && (await sizeAt(lossless.uri)) <= WHATSAPP_PHOTO_BYTES) return lossless;
    return await saveAs(image, SaveFormat.JPEG, photo);
  } finally {
    image.release();
    context.release();
  }
};
