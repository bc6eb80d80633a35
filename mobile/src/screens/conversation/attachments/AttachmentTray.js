import X from "lucide-react-native/icons/x";
import { ActivityIndicator, Image, ScrollView, View } from "react-native";
import { presentationOf } from "#core/files";
import { IconButton } from "../../../components/Button";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { t } from "../../../i18n";
import { useColors } from "../../../theme";
import { formatSize, iconOf } from "./describe";
import { useFileUri } from "./useFile";

const Thumbnail = ({ file }) => {
  const { data: uri } = useFileUri(file);
  return uri ? <Image aria-hidden source={{ uri }} style={{ width: 44, height: 44 }} /> : null;
};

const Attached = ({ file, onRemove }) => (
  <View className="flex-row items-center gap-2 rounded-field border border-border bg-surface py-1 pl-1">
    <View className="h-11 w-11 items-center justify-center overflow-hidden rounded-xl bg-avatar">
      {presentationOf(file) === "image" ? (
        <Thumbnail file={file} />
      ) : (
        <Icon as={iconOf(file)} tone="accentText" />
      )}
    </View>
    <View className="max-w-[130px]">
      <Text variant="small" weight="semibold" numberOfLines={1} ellipsizeMode="middle">
        {file.name}
      </Text>
      <Text variant="caption" tone="muted">
        {formatSize(file.size)}
      </Text>
    </View>
    <IconButton
      label={t("files.remove", { name: file.name })}
      icon={X}
      size={18}
      tone="muted"
      onPress={onRemove}
    />
  </View>
);

/** The files that the next message will carry. */
export const AttachmentTray = ({ files: { items, busy, remove } }) => {
  const { accentText } = useColors();
  if (items.length === 0 && !busy) return null;
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" style={{ flexGrow: 0 }}>
      <View
        role="group"
        aria-label={t("files.attached")}
        className="flex-row items-center gap-2 pb-2.5"
      >
        {busy && (
          <View className="h-[54px] w-11 justify-center">
            <ActivityIndicator aria-label={t("files.preparing")} color={accentText} />
          </View>
        )}
        {items.map((file) => (
          <Attached key={file.localId} file={file} onRemove={() => remove(file)} />
        ))}
      </View>
    </ScrollView>
  );
};
