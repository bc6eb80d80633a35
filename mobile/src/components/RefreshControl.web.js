import { useRef, useState } from "react";
import { ActivityIndicator, View } from "react-native";
import { t } from "../i18n";

const TRIGGER = 56;
const RESISTANCE = 0.5;

/** react-native-web's own does nothing. A ScrollView passes itself as `children`. */
export const RefreshControl = ({ refreshing, onRefresh, tintColor, style, children }) => {
  const origin = useRef(null);
  const [pull, setPull] = useState(0);

  const start = ({ currentTarget, nativeEvent: { touches } }) => {
    const { clientX: x, clientY: y } = touches[0];
    origin.current = currentTarget.lastElementChild.scrollTop <= 0 ? { x, y } : null;
  };
  const drop = () => {
    origin.current = null;
    setPull(0);
  };
  const move = ({ nativeEvent: { touches } }) => {
    if (!origin.current) return;
    const down = touches[0].clientY - origin.current.y;
    const aside = Math.abs(touches[0].clientX - origin.current.x);
    if (down < 0 || aside > down) drop();
    else setPull(Math.min(down * RESISTANCE, TRIGGER));
  };
  const end = () => {
    if (pull === TRIGGER && !refreshing) onRefresh();
    drop();
  };

  const height = refreshing ? TRIGGER : pull;
  return (
    <View
      style={style}
      onTouchStart={start}
      onTouchMove={move}
      onTouchEnd={end}
      onTouchCancel={drop}
    >
      {height > 0 && (
        <View
          className="justify-center overflow-hidden"
          style={{ height, opacity: height / TRIGGER }}
        >
          <ActivityIndicator aria-label={t("common.loading")} color={tintColor} />
        </View>
      )}
      {children}
    </View>
  );
};
