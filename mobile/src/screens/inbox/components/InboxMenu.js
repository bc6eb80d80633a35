import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import ListChecks from "lucide-react-native/icons/list-checks";
import Moon from "lucide-react-native/icons/moon";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useState } from "react";
import { View } from "react-native";
import { Button, IconButton } from "../../../components/Button";
import { Icon } from "../../../components/Icon";
import { MenuSheet } from "../../../components/MenuSheet";
import { Text } from "../../../components/Text";
import { ToggleRow } from "../../../components/Toggle";
import { t } from "../../../i18n";
import { useAway } from "../hooks/useAway";

/** By tap, what is otherwise a long press or a pull. */
export const InboxMenu = ({ onSelect, onRefresh }) => {
  const [open, setOpen] = useState(false);
  const { away, setAway, disabled } = useAway();
  const choices = [
    { title: t("inbox.selection.start"), icon: ListChecks, onPress: onSelect },
    { title: t("inbox.menu.refresh"), icon: RefreshCw, disabled, onPress: onRefresh },
  ];
  return (
    <>
      <IconButton
        label={t("inbox.menu.title")}
        icon={EllipsisVertical}
        tone="muted"
        onPress={() => setOpen(true)}
      />
      <MenuSheet
        open={open}
        title={t("inbox.menu.title")}
        choices={choices}
        onClose={() => setOpen(false)}
      >
        <ToggleRow
          title={t("inbox.away.title")}
          hint={t("inbox.away.hint")}
          start={<Icon as={Moon} tone="accentText" />}
          value={away}
          disabled={disabled}
          onChange={setAway}
        />
      </MenuSheet>
    </>
  );
};

export const AwayBanner = () => {
  const { away, setAway, disabled } = useAway();
  if (!away) return null;
  return (
    <View className="mx-4 mb-2.5 flex-row items-center gap-2 rounded-field bg-note pl-3.5 pr-1.5">
      <Icon as={Moon} size={16} tone="warning" />
      <Text variant="small" tone="soft" className="flex-1 py-1.5">
        {t("inbox.away.banner")}
      </Text>
      <Button
        kind="link"
        label={t("inbox.away.back")}
        disabled={disabled}
        onPress={() => setAway(false)}
      />
    </View>
  );
};
