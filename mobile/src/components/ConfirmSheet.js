import { t } from "../i18n";
import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

export const ConfirmSheet = ({
  message,
  confirmLabel,
  cancelLabel = t("common.cancel"),
  kind = "danger",
  onConfirm,
  ...sheet
}) => (
  <Sheet {...sheet}>
    {Boolean(message) && <Text tone="soft">{message}</Text>}
    <Button
      kind={kind}
      label={confirmLabel}
      onPress={() => {
        sheet.onClose();
        onConfirm();
      }}
    />
    <Button kind="secondary" label={cancelLabel} onPress={sheet.onClose} />
  </Sheet>
);
