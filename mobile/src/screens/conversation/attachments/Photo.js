import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { ActivityIndicator, Image, Modal, Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { nameOf } from "../../../api/files";
import { IconButton } from "../../../components/Button";
import { Text } from "../../../components/Text";
import { t } from "../../../i18n";
import { useTheme } from "../../../theme";
import { FileRow, HandOverButtons } from "./FileRow";
import { useFileUri } from "./useFile";

const FILL = { width: "100%", height: "100%" };

const FullView = ({ file, uri, onClose }) => {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { variables } = useTheme();
  const name = nameOf(file);
  return (
    <Modal
      aria-label={name}
      animationType="fade"
      statusBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      {/* A browser draws a modal outside the view that holds the theme. */}
      <View style={[variables, { flex: 1 }]}>
        <View
          className="flex-1 bg-page"
          style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
        >
          <View className="flex-row items-center gap-1 p-2">
            <IconButton label={t("common.close")} icon={X} onPress={onClose} />
            <Text weight="semibold" numberOfLines={1} className="flex-1">
              {name}
            </Text>
            <HandOverButtons file={file} />
          </View>
          <ScrollView maximumZoomScale={4} contentContainerStyle={{ flex: 1 }}>
            <Image
              accessible
              accessibilityLabel={name}
              source={{ uri }}
              resizeMode="contain"
              style={FILL}
            />
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
};

/** Its frame has a fixed height, so the thread does not jump when the picture arrives. */
export const Photo = ({ file, tone }) => {
  const { data: uri, isError, isPaused } = useFileUri(file);
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);
  const [damaged, setDamaged] = useState(false);
  if (damaged || (!uri && (isError || isPaused))) return <FileRow file={file} tone={tone} />;
  return (
    <View className="h-[180px] justify-center overflow-hidden rounded-xl bg-scrim/10">
      {uri ? (
        <Pressable
          role="button"
          aria-label={t("files.view", { name: nameOf(file) })}
          className="flex-1 active:opacity-80"
          onPress={() => setOpen(true)}
        >
          <Image aria-hidden source={{ uri }} style={FILL} onError={() => setDamaged(true)} />
        </Pressable>
      ) : (
        <ActivityIndicator aria-label={t("common.loading")} color={colors[tone]} />
      )}
      {open && <FullView file={file} uri={uri} onClose={() => setOpen(false)} />}
    </View>
  );
};
