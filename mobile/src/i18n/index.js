import { createInstance } from "i18next";
import { isolate } from "./direction";
import auth from "./en/auth";
import campaigns from "./en/campaigns";
import chat from "./en/chat";
import common from "./en/common";
import contacts from "./en/contacts";
import conversation from "./en/conversation";
import files from "./en/files";
import inbox from "./en/inbox";
import manage from "./en/manage";
import notifications from "./en/notifications";
import offline from "./en/offline";
import reports from "./en/reports";
import settings from "./en/settings";
import switcher from "./en/switcher";
import templates from "./en/templates";
import tickets from "./en/tickets";

const en = {
  auth,
  campaigns,
  chat,
  common,
  contacts,
  conversation,
  files,
  inbox,
  manage,
  notifications,
  offline,
  reports,
  settings,
  switcher,
  templates,
  tickets,
};

const i18n = createInstance();
i18n.init({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  showSupportNotice: false,
  // In place of escaping HTML: React already keeps text as text.
  interpolation: { escape: isolate },
});

// A list asks for the same words in every row, and i18next looks them up anew each time.
const plainWords = new Map();
const plain = (key) => plainWords.get(key) ?? plainWords.set(key, i18n.t(key)).get(key);

/** `t("inbox.empty.waiting")`: the first part of a key names its file in `en/`. */
export const t = (key, values) => (values ? i18n.t(key, values) : plain(key));
