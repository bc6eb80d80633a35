import { BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { NavigationContext } from "@react-navigation/native";
import { createContext, useCallback, useContext, useEffect, useRef } from "react";
import { Keyboard, Pressable, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { onBackPress } from "../device/backPress";
import { useFieldInSight } from "../device/useFieldInSight";
import { BusinessContext, useBusiness } from "../hooks/useBusiness";
import { t } from "../i18n";
import { useColors } from "../theme";
import { Text } from "./Text";

const WIDEST = 560;

export const InSheetContext = createContext(false);

const Handle = () => <View className="my-2.5 h-1 w-10 self-center rounded-full bg-muted/50" />;

const Background = ({ style }) => (
  <View
    style={style}
    className="pointer-events-none rounded-t-sheet border border-b-0 border-border bg-sheet"
  />
);

const PresentedSheet = ({ title, onClose, children }) => {
  const modal = useRef(null);
  const mounted = useRef(false);
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { sheet } = useColors();
  const fieldInSight = useFieldInSight();
  // A sheet is drawn at the root, outside the screen's contexts.
  const [business, navigation] = [useBusiness(), useContext(NavigationContext)];

  useEffect(() => {
    Keyboard.dismiss();
    modal.current.present();
    mounted.current = true;
    // The library also reports a dismissal after an unmount, when another sheet may be open.
    return () => void (mounted.current = false);
  }, []);
  useEffect(() => onBackPress(onClose), [onClose]);

  const Backdrop = useCallback(
    ({ style }) => (
      <Pressable
        role="button"
        aria-label={t("common.dismiss")}
        onPress={() => modal.current?.dismiss()}
        style={style}
        className="bg-scrim/60"
      />
    ),
    [],
  );

  return (
    <BottomSheetModal
      ref={modal}
      onDismiss={() => mounted.current && onClose()}
      stackBehavior="push"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={top}
      maxDynamicContentSize={height - top - 24}
      animationConfigs={{ duration: 220 }}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      style={{ marginHorizontal: Math.max(0, (width - WIDEST) / 2) }}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        style={{ backgroundColor: sheet }}
        {...fieldInSight}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="gap-3 px-4"
          style={{ paddingBottom: bottom + 20 }}
        >
          <Text variant="title">{title}</Text>
          <NavigationContext.Provider value={navigation}>
            <BusinessContext.Provider value={business}>
              <InSheetContext.Provider value>{children}</InSheetContext.Provider>
            </BusinessContext.Provider>
          </NavigationContext.Provider>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
};

/** A bottom sheet that is as tall as its content, and costs nothing while it is not `open`. */
export const Sheet = ({ open, ...props }) => (open ? <PresentedSheet {...props} /> : null);
