import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { CHANNELS } from "#core/views";
import { CHANNEL_ICONS } from "../../../components/Avatar";
import { Button, IconButton } from "../../../components/Button";
import { Card, Section } from "../../../components/Card";
import { Chip, ChipChoice, ChipRow } from "../../../components/Chip";
import { Sheet } from "../../../components/Sheet";
import { ToggleRow } from "../../../components/Toggle";
import { useBusiness } from "../../../hooks/useBusiness";
import { useMembers, useTags } from "../../../hooks/useResource";
import { t } from "../../../i18n";
import { useNameOf } from "../hooks/useNameOf";

const say = (key, values) => t(`inbox.filters.${key}`, values);

const FilterChoices = ({ filters, onChange }) => {
  const { memberId } = useBusiness();
  const teammates = useMembers().data?.filter(({ id }) => id !== memberId) ?? [];
  const tags = useTags().data ?? [];
  const choices = {
    assignee: [
      { label: say("me") },
      { value: "everyone", label: say("everyone") },
      ...teammates.map(({ id, displayName }) => ({ value: id, label: displayName })),
    ],
    channel: [
      { label: say("any") },
      ...CHANNELS.map((value) => ({
        value,
        label: t(`common.channels.${value}`),
        icon: CHANNEL_ICONS[value],
      })),
    ],
    tag: [{ label: say("any") }, ...tags.map(({ name }) => ({ value: name, label: name }))],
  };
  return (
    <>
      <Card>
        <ToggleRow
          title={say("unread")}
          value={Boolean(filters.unread)}
          onChange={(unread) => onChange({ ...filters, unread })}
        />
      </Card>
      {Object.entries(choices)
        .filter(([, options]) => options.length > 1)
        .map(([name, options]) => (
          <Section key={name} title={say(name)}>
            <ChipChoice
              label={say(name)}
              options={options}
              value={filters[name]}
              onChange={(value) => onChange({ ...filters, [name]: value })}
            />
          </Section>
        ))}
    </>
  );
};

export const FilterButton = ({ filters, onChange }) => {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const count = Object.keys(filters).length;
  return (
    <>
      <IconButton
        label={count > 0 ? say("on", { count }) : say("title")}
        icon={SlidersHorizontal}
        size={19}
        tone={count > 0 ? "accentText" : "muted"}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={say("title")} onClose={close}>
        <FilterChoices filters={filters} onChange={onChange} />
        <Button label={say("done")} onPress={close} />
        <Button kind="link" label={say("clear")} disabled={!count} onPress={() => onChange({})} />
      </Sheet>
    </>
  );
};

/** The filters that are on, always in sight, so that nobody takes a filtered list for all of it. */
export const ActiveFilters = ({ filters, onChange }) => {
  const { assignee, channel, tag } = filters;
  const nameOf = useNameOf();
  const labels = {
    assignee: assignee === "everyone" ? say("everyone") : nameOf(assignee),
    channel: channel && t(`common.channels.${channel}`),
    tag,
    unread: say("unread"),
  };
  return (
    <ChipRow className="px-4">
      {Object.keys(filters).map((name) => (
        <Chip
          key={name}
          icon={X}
          label={labels[name]}
          aria-label={say("remove", { name: labels[name] })}
          onPress={() => onChange({ ...filters, [name]: null })}
        />
      ))}
    </ChipRow>
  );
};
