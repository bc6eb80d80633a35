import { Text } from "react-native";
import { matchRanges } from "#core/searchText";

/** Goes inside a Text: `text`, with the words that `query` matches picked out. */
export const Highlighted = ({ text, query }) => {
  if (!query) return text;
  const ranges = matchRanges(text, query);
  return [
    ...ranges.flatMap(([start, end], index) => [
      text.slice(ranges[index - 1]?.[1] ?? 0, start),
      <Text key={start} testID="match" className="bg-accent/25 font-bold text-text">
        {text.slice(start, end)}
      </Text>,
    ]),
    text.slice(ranges.at(-1)?.[1] ?? 0),
  ];
};
