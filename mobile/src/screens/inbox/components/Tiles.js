import { Pressable, ScrollView, View } from "react-native";

/** A line of tiles that share the width, and scroll only when there is no room. */
export const TileRow = (props) => (
  <View>
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View className="grow flex-row gap-1 px-4 pb-1" {...props} />
    </ScrollView>
  </View>
);

export const Tile = ({ selected, disabled, ...props }) => (
  <Pressable
    disabled={disabled}
    className={`min-h-[48px] min-w-[44px] grow items-center justify-center rounded-field border px-0.5 py-1 active:opacity-70 ${selected ? "border-accent bg-accent" : "border-border bg-surface"} ${disabled ? "opacity-50" : ""}`}
    {...props}
  />
);
