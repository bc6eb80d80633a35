import { SECOND } from "./time.js";

const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  pageSize: 100,
  viewCount: 1000,
  messageText: 4096,
  emailText: 100_000,
  whatsappCaption: 1024,
  handOverNote: 500,
  ticketSubject: 200,
  visitorName: 100,
  attachmentsPerMessage: 10,
  linkButtons: { whatsapp: 1, web: 3, email: 3 },
  linkButtonLabel: 20,
  uploadBytes: 16 * MEGABYTE,
  inboundFileBytes: 100 * MEGABYTE,
  webhookBytes: 3 * MEGABYTE,
  bulkConversations: 100,
  undoMs: 30 * SECOND,
};

export const FILE_TOO_LARGE = "File too large (max 16 MB)";

export const textLimitFor = (channel, buttons = []) => {
  if (channel === "whatsapp" && buttons.length > 0) return LIMITS.whatsappCaption;
  return channel === "email" ? LIMITS.emailText : LIMITS.messageText;
};
