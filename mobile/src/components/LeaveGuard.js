import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { t } from "../i18n";
import { ConfirmSheet } from "./ConfirmSheet";

/** While `unsaved`, asks before Back throws away what was typed on this screen. */
export const LeaveGuard = ({ unsaved }) => {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  return (
    <ConfirmSheet
      open={Boolean(leaving)}
      onClose={() => setLeaving(null)}
      title={t("common.discardChanges")}
      confirmLabel={t("common.discard")}
      cancelLabel={t("common.keepEditing")}
      onConfirm={() => navigation.dispatch(leaving)}
    />
  );
};
