import { whyNotSendable } from "#core/templates";
import { useResource } from "./useResource";

const all = ({ items }) => items;
const sendable = ({ items }) => items.filter((template) => !whyNotSendable(template));

export const useTemplates = () =>
  useResource("templates", "/templates", undefined, { select: all });

export const useSendableTemplates = () =>
  useResource("templates", "/templates", undefined, { select: sendable });
