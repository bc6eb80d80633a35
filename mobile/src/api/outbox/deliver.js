import { fileUploaded, sendPosted, sendRemoved } from "../../store/outbox";
import { putMessage } from "../thread/cache";

const requestFor = (send, attachments) => {
  const { clientId, direction, lastSeenMessageId, sendAnyway } = send;
  const { body, buttons, templateId, variables } = send;
  // The server writes a template's words. Its `body` here is only a preview.
  const content = templateId ? { templateId, variables } : { body, buttons, attachments };
  return { clientId, direction, lastSeenMessageId, sendAnyway, ...content };
};

/** Uploads a send's files and posts it. Its `clientId` makes a repeat safe. */
export const deliver = async ({ store, queryClient, apiFor, files }, send, controller) => {
  const { businessId, conversationId, clientId } = send;
  const attachments = [];
  for (const file of send.attachments ?? []) {
    const id = file.id ?? (await files.upload(businessId, file, controller));
    store.dispatch(fileUploaded({ clientId, localId: file.localId, id }));
    attachments.push({ id });
  }
  store.dispatch(sendPosted(clientId));
  const message = await apiFor(businessId).post(
    `/conversations/${conversationId}/messages`,
    requestFor(send, attachments),
    { signal: controller.signal },
  );
  putMessage(queryClient, { businessId, conversationId, message });
  store.dispatch(sendRemoved(clientId));
};
