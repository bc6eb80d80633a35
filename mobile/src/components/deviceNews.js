import { enableOfflineStart } from "../device/offlineStart";
import { t } from "../i18n";
import { onSaveFailure } from "../store/recordStorage";
import { showToast } from "./toast";

/** Tells the person what happens to the app itself: a new build, or a device that is full. */
export const announceDeviceNews = () => {
  enableOfflineStart((reload) =>
    showToast(t("offline.newBuild"), { label: t("offline.reload"), onPress: reload }),
  );
  onSaveFailure(() => showToast(t("offline.saveFailed")));
};
