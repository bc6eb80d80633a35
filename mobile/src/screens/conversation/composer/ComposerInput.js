import { useEffect, useState } from "react";
import { Platform, TextInput, View } from "react-native";
import { Text } from "../../../components/Text";
import { useTheme } from "../../../theme";

// More than the tallest box shows, so a long email is not laid out twice at each keystroke.
const SIZING_LENGTH = 2000;

// An input method's Enter picks a character, and Safari reports that only as key code 229.
const isPlainKey = ({ shiftKey, isComposing, keyCode }) =>
  !shiftKey && !isComposing && keyCode !== 229;

/** Only a browser's key events can be cancelled. A phone reports Enter as a submit instead. */
const keyProps = (keys) =>
  Platform.OS === "web"
    ? {
        onKeyPress: (event) => {
          const handle = isPlainKey(event.nativeEvent) && keys[event.key];
          if (!handle) return;
          event.preventDefault();
          handle();
        },
      }
    : { submitBehavior: keys.Enter ? "submit" : "newline", onSubmitEditing: keys.Enter };

/** The message box, with `end` inside its right edge. `keys` maps key names to what they do. */
export const ComposerInput = ({ value, end, isNote, keys, onWriting, ...props }) => {
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  useEffect(() => {
    onWriting(focused);
    return () => onWriting(false);
  }, [focused, onWriting]);
  const replyBorder = focused ? "border-accentText" : "border-border";
  return (
    <View
      className={`flex-1 flex-row items-end rounded-[24px] border bg-surface ${isNote ? "border-warning" : replyBorder}`}
    >
      <View className="max-h-[140px] flex-1 overflow-hidden">
        {/* The browser's text area does not grow by itself, so an unseen copy of the text sizes it. */}
        <Text aria-hidden variant="message" className="py-3 pl-4 opacity-0">
          {`${value.slice(0, SIZING_LENGTH)}\u200b`}
        </Text>
        <TextInput
          multiline
          value={value}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          className="absolute inset-0 py-3 pl-4 pr-0 text-[16px] leading-[22px] text-text"
          style={{ textAlignVertical: "top", outlineWidth: 0, outlineStyle: "solid" }}
          {...keyProps(keys)}
          {...props}
        />
      </View>
      {end}
    </View>
  );
};
