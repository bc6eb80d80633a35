import { VIEWS } from "#core/views";
import { Text } from "../../../components/Text";
import { t } from "../../../i18n";
import { firstName, formatCount } from "../../../i18n/format";
import { useNameOf } from "../hooks/useNameOf";
import { Tile, TileRow } from "./Tiles";

/** Mine goes by another name while it shows other people's chats. */
const ViewName = ({ view, assignee }) => {
  const nameOf = useNameOf();
  if (view !== "mine" || !assignee) return t(`inbox.views.${view}`);
  return assignee === "everyone" ? t("inbox.views.everyone") : firstName(nameOf(assignee));
};

export const ViewTabs = ({ current, counts, assignee, onChoose }) => (
  <TileRow role="tablist">
    {VIEWS.map((view) => {
      const selected = view === current;
      const count = counts ? formatCount(counts[view]) : "–";
      return (
        <Tile
          key={view}
          role="tab"
          aria-selected={selected}
          onPress={() => onChoose(view)}
          selected={selected}
        >
          <Text variant="message" weight="bold" tone={selected ? "onAccent" : "text"}>
            {count}
          </Text>
          <Text variant="caption" weight="semibold" tone={selected ? "onAccent" : "muted"}>
            <ViewName view={view} assignee={assignee} />
          </Text>
        </Tile>
      );
    })}
  </TileRow>
);
