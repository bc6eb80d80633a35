import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import { CAMPAIGN_LIMITS } from "#core/campaigns";
import { readablePhone } from "#core/phones";
import { Avatar } from "../../../components/Avatar";
import { Card, Row } from "../../../components/Card";
import { Chip, ChipRow } from "../../../components/Chip";
import { Icon } from "../../../components/Icon";
import { MoreButton } from "../../../components/MoreButton";
import { QueryState } from "../../../components/QueryState";
import { SearchField } from "../../../components/SearchField";
import { ListSkeleton } from "../../../components/Skeleton";
import { useContactSearch } from "../../../hooks/useContactSearch";
import { t } from "../../../i18n";

const ROWS = { limit: 6 };

const hintFor = ({ phone, optedOut }) => {
  if (optedOut) return t("contacts.optedOut");
  return phone ? readablePhone(phone) : t("campaigns.audience.noPhone");
};

/** `picked` holds an `{ id, name }` for each. */
export const ContactPicker = ({ picked, onChange }) => {
  const { text, setText, query } = useContactSearch(ROWS);
  const remove = (id) => onChange(picked.filter((contact) => contact.id !== id));
  const row = ({ id, name, ...contact }) => {
    const checked = picked.some((one) => one.id === id);
    return (
      <Row
        key={id}
        role="checkbox"
        aria-checked={checked}
        title={name}
        hint={hintFor(contact)}
        start={<Avatar name={name} size={32} />}
        end={checked && <Icon as={Check} tone="accentText" />}
        disabled={!checked && picked.length >= CAMPAIGN_LIMITS.picked}
        onPress={() => (checked ? remove(id) : onChange([...picked, { id, name }]))}
      />
    );
  };
  return (
    <>
      <SearchField label={t("contacts.search")} value={text} onChange={setText} />
      <QueryState query={query} skeleton={<ListSkeleton rows={2} />}>
        {(contacts) => (
          <Card>
            {contacts.length === 0 && <Row title={t("contacts.noMatch.title")} tone="muted" />}
            {contacts.map(row)}
          </Card>
        )}
      </QueryState>
      <MoreButton query={query} label={t("campaigns.audience.more")} />
      <ChipRow>
        {picked.map(({ id, name }) => (
          <Chip
            key={id}
            icon={X}
            label={name}
            aria-label={t("campaigns.audience.remove", { name })}
            onPress={() => remove(id)}
          />
        ))}
      </ChipRow>
    </>
  );
};
