import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { describeError } from "../api/errors";
import { haptics } from "../device/haptics";
import { useKeyboardHeight } from "../device/useKeyboardHeight";
import { Text } from "./Text";

const ABOVE_TAB_BAR = 84;

/** `action` is `{ label, onPress }`, such as Undo. */
export const showToast = (message, action) =>
  Toast.show({
    type: "plain",
    text1: message,
    props: { action },
    visibilityTime: action ? 7000 : 4500,
  });

export const showError = (error, action) => {
  haptics.refused();
  showToast(describeError(error), action);
};

const PlainToast = ({ isVisible, text1: message, props: { action }, hide }) =>
  isVisible && (
    <View className="w-full max-w-[560px] px-4">
      <View role="alert" className="min-h-[48px] flex-row items-center rounded-field bg-toast pl-4">
        <Text tone="onToast" className="flex-1 py-3 pr-3">
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            className="min-h-[48px] justify-center px-4 active:opacity-60"
            onPress={() => {
              hide();
              action.onPress();
            }}
          >
            <Text tone="accent" weight="bold">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );

// The library draws its default type, hidden, until the first toast.
const LOOKS = { plain: (toast) => <PlainToast {...toast} />, success: () => null };

export const ToastHost = () => (
  <Toast
    config={LOOKS}
    position="bottom"
    // The library avoids only iOS's keyboard, and would then cover the composer.
    avoidKeyboard={false}
    bottomOffset={useKeyboardHeight() + useSafeAreaInsets().bottom + ABOVE_TAB_BAR}
  />
);
