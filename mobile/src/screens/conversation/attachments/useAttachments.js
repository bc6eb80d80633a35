import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { shallowEqual, useSelector } from "react-redux";
import { splitForChannel } from "#core/files";
import { LIMITS } from "#core/limits";
import { badInput, Refusal } from "#core/refusal";
import { showError } from "../../../components/toast";
import { compressPhoto } from "../../../device/compressPhoto";
import { pickDocuments } from "../../../device/pickDocuments";
import { PHOTO_SOURCES } from "../../../device/pickPhotos";
import { useAccount } from "../../../hooks/useAccount";
import { useBusiness } from "../../../hooks/useBusiness";
import { t } from "../../../i18n";
import { sendQueued } from "../../../store/outbox";
import { fileAttached, fileDetached, selectTrayFiles } from "../../../store/tray";

const PICKERS = { ...PHOTO_SOURCES, documents: () => pickDocuments() };

export const SOURCES = Object.keys(PICKERS);

const tooMany = () => badInput(t("files.tooMany", { count: LIMITS.attachmentsPerMessage }));

/** The files attached to a chat's draft. Like its words, they outlive a restart. */
export const useAttachments = (conversationId) => {
  const { store, files } = useAccount();
  const { businessId } = useBusiness();
  const [preparing, setPreparing] = useState(0);
  const inThisChat = (state) =>
    selectTrayFiles(state).filter((file) => file.conversationId === conversationId);
  const items = useSelector(inThisChat, shallowEqual);
  const room = () => LIMITS.attachmentsPerMessage - inThisChat(store.getState()).length;

  // Without the id of an earlier upload, which the server may have dropped since.
  const attach = ({ localId, name, mime, size }) =>
    store.dispatch(fileAttached({ localId, name, mime, size, businessId, conversationId }));

  const prepare = async (picked) => {
    try {
      if (room() <= 0) throw tooMany();
      attach(await files.keep(await compressPhoto(picked)));
    } catch (error) {
      showError(error instanceof Refusal ? error : badInput(t("files.notKept", picked)));
    }
  };

  const pick = async (source) => {
    if (room() <= 0) return showError(tooMany());
    const picks = (await PICKERS[source](room()).catch((error) => showError(error))) ?? [];
    setPreparing((count) => count + 1);
    // One at a time, as a decoded photo takes tens of megabytes.
    for (const picked of picks) await prepare(picked);
    setPreparing((count) => count - 1);
  };

  /** Queues `send` with the attached files, as however many messages the channel needs. */
  const queue = (send, channel) => {
    const parts = splitForChannel({ ...send, attachments: inThisChat(store.getState()) }, channel);
    parts.forEach((part, index) => {
      const clientId = index === 0 ? send.clientId : randomUUID();
      store.dispatch(sendQueued({ ...send, ...part, clientId, partOf: send.clientId }));
    });
  };

  return {
    items,
    busy: preparing > 0,
    pick,
    queue,
    remove: ({ localId }) => store.dispatch(fileDetached(localId)),
    /** Takes back the files of a send that is being edited. */
    restore: (attachments = []) => attachments.forEach(attach),
  };
};
