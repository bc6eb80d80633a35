import LayoutTemplate from "lucide-react-native/icons/layout-template";
import { useState } from "react";
import { whyNotSendable } from "#core/templates";
import { shorten } from "#core/text";
import { Card, Row } from "./Card";
import { EmptyState } from "./EmptyState";
import { SearchField } from "./SearchField";
import { Text } from "./Text";
import { t } from "../i18n";

const SEARCHABLE_FROM = 6;
// A sheet draws all of its rows at once, and an account can hold thousands.
const MOST_ROWS = 30;
const LONGEST_HINT = 110;

const say = (key, values) => t(`templates.picker.${key}`, values);

export const TemplateChoices = ({ templates, contact, onChoose }) => {
  const [search, setSearch] = useState("");
  if (templates.length === 0) {
    return <EmptyState icon={LayoutTemplate} title={say("empty")} hint={say("emptyHint")} />;
  }
  const matches = templates.filter(({ name, body }) =>
    `${name} ${body}`.toLowerCase().includes(search.trim().toLowerCase()),
  );
  const rows = matches.slice(0, MOST_ROWS).map((template) => {
    const obstacle = whyNotSendable(template, contact);
    return (
      <Row
        key={template.id}
        title={`${template.name} · ${template.language}`}
        hint={obstacle?.message ?? shorten(template.body, LONGEST_HINT)}
        disabled={Boolean(obstacle)}
        onPress={() => onChoose(template.id)}
      />
    );
  });
  return (
    <>
      {templates.length >= SEARCHABLE_FROM && (
        <SearchField label={say("search")} value={search} onChange={setSearch} />
      )}
      {rows.length > 0 ? <Card>{rows}</Card> : <Text tone="muted">{say("noMatch")}</Text>}
      {matches.length > MOST_ROWS && (
        <Text tone="muted">{say("more", { count: matches.length - MOST_ROWS })}</Text>
      )}
    </>
  );
};
