export { AttachButton } from "./AttachButton";
export { Attachments } from "./Attachments";
export { AttachmentTray } from "./AttachmentTray";
export { useAttachments } from "./useAttachments";
