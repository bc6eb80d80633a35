import Globe from "lucide-react-native/icons/globe";
import Mail from "lucide-react-native/icons/mail";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { memo } from "react";
import { Text, View } from "react-native";
import { useColors } from "../theme";
import { Icon } from "./Icon";

export const CHANNEL_ICONS = { whatsapp: MessageCircle, web: Globe, email: Mail };

const initialsOf = (name) => {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  // The non-joiner keeps two Arabic initials from reading as a word.
  return (
    letters.length > 1 ? `${letters[0]}\u200c${letters.at(-1)}` : (letters[0] ?? "?")
  ).toUpperCase();
};

/** Decoration: the name beside it is what a screen reader says. A business's is `square`. */
export const Avatar = memo(function Avatar({ name, size = 48, channel, square }) {
  const colors = useColors();
  return (
    <View
      aria-hidden
      className="items-center justify-center bg-avatar"
      style={{ width: size, height: size, borderRadius: square ? size * 0.3 : size / 2 }}
    >
      <Text
        allowFontScaling={false}
        className="font-bold text-accentText"
        style={{ fontSize: Math.max(10, size * 0.36) }}
      >
        {initialsOf(name)}
      </Text>
      {channel && (
        <View
          className="absolute -bottom-1 -right-1 h-[22px] w-[22px] items-center justify-center rounded-full border-2 border-page"
          style={{ backgroundColor: colors[channel] }}
        >
          <Icon as={CHANNEL_ICONS[channel]} size={11} tone="knob" strokeWidth={2.5} />
        </View>
      )}
    </View>
  );
});
