import Tag from "lucide-react-native/icons/tag";
import { AUDIENCE_TYPES } from "#core/campaigns";
import { Section } from "../../../components/Card";
import { ChipChoice } from "../../../components/Chip";
import { QueryState } from "../../../components/QueryState";
import { ListSkeleton } from "../../../components/Skeleton";
import { Text } from "../../../components/Text";
import { useTags } from "../../../hooks/useResource";
import { t } from "../../../i18n";
import { ContactPicker } from "./ContactPicker";

const say = (key) => t(`campaigns.audience.${key}`);

const TagChoice = (choice) => (
  <QueryState query={useTags()} skeleton={<ListSkeleton rows={1} />}>
    {(tags) =>
      tags.length === 0 ? (
        <Text tone="muted">{say("noTags")}</Text>
      ) : (
        <ChipChoice
          label={say("tags")}
          options={tags.map(({ name }) => ({ value: name, label: name, icon: Tag }))}
          {...choice}
        />
      )
    }
  </QueryState>
);

export const AudienceSection = ({ values: { audienceType, audienceTag, picked }, set }) => (
  <Section title={say("title")}>
    <ChipChoice
      label={say("title")}
      options={AUDIENCE_TYPES.map((value) => ({ value, label: say(value) }))}
      value={audienceType}
      onChange={(type) => set("audienceType", type)}
    />
    {audienceType === "tag" && (
      <TagChoice value={audienceTag} onChange={(tag) => set("audienceTag", tag)} />
    )}
    {audienceType === "picked" && (
      <ContactPicker picked={picked} onChange={(contacts) => set("picked", contacts)} />
    )}
  </Section>
);
