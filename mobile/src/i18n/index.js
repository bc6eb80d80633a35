import { createInstance } from "i18next";
import auth from "./en/auth";
import chat from "./en/chat";
import common from "./en/common";
import conversation from "./en/conversation";
import files from "./en/files";
import inbox from "./en/inbox";
import notifications from "./en/notifications";
import offline from "./en/offline";
import settings from "./en/settings";
import switcher from "./en/switcher";
import tickets from "./en/tickets";

const en = {
  auth,
  chat,
  common,
  conversation,
  files,
  inbox,
  notifications,
  offline,
  settings,
  switcher,
  tickets,
};

const i18n = createInstance();
i18n.init({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  showSupportNotice: false,
  // React already keeps text as text.
  interpolation: { escapeValue: false },
});

/** `t("inbox.empty.waiting")`: the first part of a key names its file in `en/`. */
export const t = (key, values) => i18n.t(key, values);
