import { setStringAsync } from "expo-clipboard";
import { showToast } from "../../components/toast";
import { t } from "../../i18n";

export const copyText = async (text) => {
  const copied = await setStringAsync(text).catch(() => false);
  showToast(t(copied ? "conversation.copied" : "conversation.notCopied"));
};
