import { isMissingFile } from "../platform/fileStore.js";
import { DeliveryError } from "./DeliveryError.js";

/** A reply's file as a stream. It is opened before anything goes out, so a failure leaves no doubt. */
export const openAttachment = (app, { id }) =>
  app.files.read(id).catch((err) => {
    app.log.warn({ err }, "a reply's file could not be read");
    throw isMissingFile(err)
      ? new DeliveryError("The file is no longer stored. Attach it again.", { code: "no_file" })
      : new DeliveryError("The file storage cannot be reached.", {
          code: "storage_unreachable",
          retryable: true,
        });
  });
