import { FILE_TOO_LARGE, LIMITS } from "#core/limits";
import { currentPage } from "./page.js";

export const RETRY_MS = 5000;

// `crypto.randomUUID` is missing on plain-HTTP sites.
const newClientId = () => crypto.getRandomValues(new Uint32Array(4)).join("-");

/** Session storage cannot hold a file, so one that was still on its way has to be chosen again. */
export const afterPageLoad = (outbox) =>
  outbox.map((own) =>
    own.file && !own.stored && !own.refused
      ? { ...own, refused: true, error: "The page changed. Attach the file again." }
      : own,
  );

/** Messages stay in `state().outbox` until they come back from the server or are removed. */
export const createOutbox = ({ state, update, post, onStored }) => {
  let sending = false;
  let timer;

  const deliver = ({ clientId, body, file }) =>
    file
      ? post(`files?clientId=${clientId}`, file)
      : post("messages", { clientId, body, page: currentPage() });

  /** One at a time, so that messages arrive in the order in which they were written. */
  const flush = async () => {
    const next = state().outbox.find(({ stored, refused }) => !stored && !refused);
    if (sending || !next) return;
    clearTimeout(timer);
    sending = true;
    const { error, mayPass } = await deliver(next);
    sending = false;
    const outcome = { error, stored: !error, refused: Boolean(error) && !mayPass };
    update({
      outbox: state().outbox.map((own) =>
        own.clientId === next.clientId ? { ...own, ...outcome } : own,
      ),
    });
    if (!error) onStored(next);
    timer = setTimeout(flush, mayPass ? RETRY_MS : 0);
  };

  const add = (content) => {
    update({ outbox: [...state().outbox, { clientId: newClientId(), ...content }] });
    flush();
  };

  return {
    flush,
    sendText: (body) => add({ body }),
    sendFile: (file) =>
      add({
        file,
        body: file.name,
        ...(file.size > LIMITS.uploadBytes && { refused: true, error: FILE_TOO_LARGE }),
      }),
    remove: (clientId) =>
      update({ outbox: state().outbox.filter((own) => own.clientId !== clientId) }),
  };
};
