import { LinearGradient } from "expo-linear-gradient";
import { Platform, View } from "react-native";
import { createShimmerPlaceholder } from "react-native-shimmer-placeholder";
import { t } from "../i18n";
import { useColors } from "../theme";

const Shimmer = createShimmerPlaceholder(LinearGradient);

const Bone = ({ width, height = 12, radius = 6 }) => {
  const { divider, border } = useColors();
  return (
    <Shimmer
      width={width}
      height={height}
      shimmerColors={[divider, border, divider]}
      shimmerStyle={{ borderRadius: radius }}
      isInteraction={false}
      stopAutoRun={Platform.OS === "web"}
    />
  );
};

export const ListSkeleton = ({ rows = 5 }) => (
  <View role="progressbar" aria-label={t("common.loading")} className="overflow-hidden px-4">
    {Array.from({ length: rows }, (_, row) => (
      <View key={row} className="flex-row items-center gap-3 py-4">
        <Bone width={48} height={48} radius={24} />
        <View className="gap-2.5">
          <Bone width={130} />
          <Bone width={200} />
        </View>
      </View>
    ))}
  </View>
);
