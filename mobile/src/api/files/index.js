import { randomUUID } from "expo-crypto";
import { presentationOf } from "#core/files";
import { FILE_TOO_LARGE, LIMITS } from "#core/limits";
import { badInput, conflict, tooLarge } from "#core/refusal";
import { MINUTE } from "#core/time";
import { openShelf, sizeAt } from "../../device/fileShelf";
import { t } from "../../i18n";

/** Local events, on the account's `live`. */
export const FILE_EVENTS = {
  /** `{ localId, progress }`, from 0 to 1, or null when the upload has stopped. */
  uploading: "file:uploading",
  downloaded: "file:downloaded",
};

const STALLED_MS = MINUTE;

/** What a file is called, also when it came without a name. */
export const nameOf = (file) => file.name || t(`files.kinds.${presentationOf(file)}`);

const asUnsent = (file) => ({ ...file, key: file.localId });

const asReceived = (businessId, file) => ({
  ...file,
  name: nameOf(file),
  key: `${businessId}_${file.id}`,
});

/** An account's files on this device: those waiting to be sent, and copies of the server's. */
export const createFiles = ({ user, serverUrl, session, live, apiFor }) => {
  const unsent = openShelf(`unsent-${user.id}`, { durable: true });
  const received = openShelf(`received-${user.id}`, { durable: false });
  const downloads = new Map();
  let lastPickedAt = 0;
  let wiped = false;

  const wipe = () => {
    wiped = true;
    return Promise.allSettled([unsent.clear(), received.clear()]);
  };

  /** Copies a picked file to where it outlives a restart, and gives it as an attachment. */
  const keep = async ({ uri, name, mime }) => {
    const size = await sizeAt(uri);
    if (size > LIMITS.uploadBytes) throw tooLarge(FILE_TOO_LARGE);
    if (!size) throw badInput(t("files.empty", { name }));
    lastPickedAt = Math.max(Date.now(), lastPickedAt + 1);
    const file = { localId: `${lastPickedAt}_${randomUUID()}`, name, mime, size };
    await unsent.add(asUnsent(file), uri);
    return file;
  };

  /** Gives the server's id for a kept file. A slow link may take any time, but not stand still. */
  const upload = async (businessId, file, controller) => {
    const part = await unsent.formPartOf(asUnsent(file));
    if (!part) throw conflict("file_gone", t("files.gone"));
    const form = new FormData();
    form.append("file", part);
    let watchdog;
    const report = (progress) => {
      clearTimeout(watchdog);
      if (progress !== null) watchdog = setTimeout(() => controller.abort(), STALLED_MS);
      live.deliver(FILE_EVENTS.uploading, { localId: file.localId, progress });
    };
    report(0);
    const { id } = await apiFor(businessId)
      .post("/files", form, {
        // React Native mangles a part's name, and Android needs the type spelled out.
        params: { name: file.name },
        headers: { "content-type": "multipart/form-data" },
        timeout: 0,
        signal: controller.signal,
        onUploadProgress: ({ progress = 0 }) => report(progress),
      })
      .finally(() => report(null));
    if (presentationOf(file) === "image") {
      // Saves downloading it again; if this fails, that is all that happens.
      const uri = await unsent.uriOf(asUnsent(file));
      await received.add(asReceived(businessId, { ...file, id }), uri).catch(() => {});
    }
    return id;
  };

  const download = async (businessId, copy) => {
    // Built here, so that the token can go to no address but the server's.
    const url = `${serverUrl}/api/v1/businesses/${businessId}/files/${copy.id}`;
    await received.download(copy, url, { authorization: `Bearer ${await session.token()}` });
    // A download can outlast a sign-out.
    if (wiped) await wipe();
    live.deliver(FILE_EVENTS.downloaded);
    return received.uriOf(copy);
  };

  /** A local address of an attachment's contents, downloading them if need be. */
  const uriOf = async (businessId, file) => {
    if (file.localId) {
      const uri = await unsent.uriOf(asUnsent(file));
      if (!uri) throw conflict("file_gone", t("files.gone"));
      return uri;
    }
    const copy = asReceived(businessId, file);
    const uri = await received.uriOf(copy);
    if (uri) return uri;
    if (!downloads.has(copy.key))
      downloads.set(
        copy.key,
        download(businessId, copy).finally(() => downloads.delete(copy.key)),
      );
    return downloads.get(copy.key);
  };

  return { unsent, received, keep, upload, uriOf, wipe };
};
