import { badInput } from "#core/refusal";
import { storeFile } from "../services/files.js";

const NEEDS_ONE_FILE = "Send one file as multipart/form-data.";

/** Only a failure to read is the sender's. One of storage must not look like a refusal. */
const bytesOf = async function* (file) {
  try {
    yield* file;
  } catch {
    throw badInput("The upload was cut short.");
  }
};

/** Streams the request's one file to storage, and gives it as an attachment. */
export const receiveFile = async (app, request, { name, ...owner }) => {
  const part = request.isMultipart() && (await request.file().catch(() => null));
  if (!part) throw badInput(NEEDS_ONE_FILE);
  try {
    return await storeFile(app, {
      ...owner,
      source: bytesOf(part.file),
      name: name ?? part.filename,
      mime: part.mimetype,
    });
  } catch (error) {
    // The rest must be read, or the sender would see a reset instead of the reason.
    request.raw.unpipe().resume();
    throw error;
  }
};
