import { useContext, useState } from "react";
import { TextInput, View } from "react-native";
import { useTheme } from "../theme";
import { Icon } from "./Icon";
import { InSheetContext } from "./Sheet";
import { SheetTextInput } from "./SheetTextInput";

/** The rounded text box. Its border shows focus, in place of the browser's outline. */
export const Input = ({ label, icon, end, invalid, multiline, onBlur, ...props }) => {
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const Field = useContext(InSheetContext) ? SheetTextInput : TextInput;
  const restingBorder = focused ? "border-accentText" : "border-border";
  return (
    <View
      className={`min-h-[48px] flex-row items-center gap-2.5 rounded-field border bg-surface pl-3.5 ${end ? "pr-1" : "pr-3.5"} ${invalid ? "border-danger" : restingBorder}`}
    >
      {icon && <Icon as={icon} size={19} tone="muted" />}
      <Field
        aria-label={label}
        aria-invalid={invalid}
        multiline={multiline}
        placeholderTextColor={colors.muted}
        keyboardAppearance={scheme}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          {
            flex: 1,
            minWidth: 0,
            minHeight: 46,
            paddingVertical: 12,
            fontSize: 16,
            color: colors.text,
          },
          { outlineWidth: 0, outlineStyle: "solid", textOverflow: "ellipsis" },
          multiline && { minHeight: 104, textAlignVertical: "top" },
        ]}
        {...props}
      />
      {end}
    </View>
  );
};
