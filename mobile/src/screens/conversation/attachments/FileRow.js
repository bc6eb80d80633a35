import Download from "lucide-react-native/icons/download";
import Play from "lucide-react-native/icons/play";
import Share from "lucide-react-native/icons/share-2";
import { useState } from "react";
import { ActivityIndicator, Pressable, View } from "react-native";
import { nameOf } from "../../../api/files";
import { IconButton } from "../../../components/Button";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { HAND_OVERS } from "../../../device/handOver";
import { canPlay, MediaPlayer } from "../../../device/MediaPlayer";
import { t } from "../../../i18n";
import { useColors } from "../../../theme";
import { formatSize, iconOf } from "./describe";
import { useFileAction } from "./useFile";

const WAYS = Object.keys(HAND_OVERS);
const WAY_ICONS = { download: Download, share: Share };

export const FileLabel = ({ file, icon = iconOf(file), hint, busy, tone }) => {
  const colors = useColors();
  return (
    <View className="min-h-[44px] flex-row items-center gap-2.5">
      <View
        className={`h-10 w-10 items-center justify-center rounded-full ${tone === "onAccent" ? "bg-onAccent/10" : "bg-text/10"}`}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={colors[tone]} />
        ) : (
          <Icon as={icon} tone={tone} />
        )}
      </View>
      <View className="flex-1">
        <Text tone={tone} weight="semibold" numberOfLines={2} ellipsizeMode="middle">
          {nameOf(file)}
        </Text>
        <Text variant="caption" tone={tone}>
          {hint ?? formatSize(file.size)}
        </Text>
      </View>
    </View>
  );
};

/** A button for each way in which this device can pass the file on. */
export const HandOverButtons = ({ file, ways = WAYS, tone }) => {
  const action = useFileAction(file);
  return ways.map((way) => (
    <IconButton
      key={way}
      label={t(`files.${way}`, { name: nameOf(file) })}
      icon={WAY_ICONS[way]}
      size={20}
      tone={tone}
      disabled={action.isPending}
      onPress={() => action.mutate(way)}
    />
  ));
};

/** A tap plays the file here if the device can, and otherwise passes it to another app. */
export const FileRow = ({ file, tone }) => {
  const action = useFileAction(file);
  const [playable, setPlayable] = useState(() => canPlay(file));
  const name = nameOf(file);
  const [firstWay, ...otherWays] = WAYS;

  if (playable && action.data) {
    const openElsewhere = () => {
      setPlayable(false);
      action.mutate(firstWay);
    };
    return <MediaPlayer file={file} uri={action.data} label={name} onError={openElsewhere} />;
  }
  return (
    <View className="flex-row items-center">
      <Pressable
        role="button"
        aria-label={`${t(`files.${playable ? "play" : firstWay}`, { name })} ${formatSize(file.size)}`}
        aria-busy={action.isPending}
        disabled={action.isPending}
        className="flex-1 active:opacity-60"
        onPress={() => action.mutate(playable ? null : firstWay)}
      >
        <FileLabel
          file={file}
          icon={playable ? Play : undefined}
          busy={action.isPending}
          tone={tone}
        />
      </Pressable>
      <HandOverButtons file={file} ways={otherWays} tone={tone} />
    </View>
  );
};
