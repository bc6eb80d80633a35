import { SearchField } from "../../../components/SearchField";
import { Text } from "../../../components/Text";
import { useBusiness } from "../../../hooks/useBusiness";
import { t } from "../../../i18n";
import { useBusinessList } from "../hooks/useBusinessList";
import { BusinessCard } from "./BusinessCard";

export const BusinessList = ({ memberships, onLeave }) => {
  const { businessId } = useBusiness();
  const { many, typed, setTyped, shown, urgentId } = useBusinessList(memberships);
  return (
    <>
      {many && <SearchField label={t("switcher.search")} value={typed} onChange={setTyped} />}
      {shown.map((membership) => (
        <BusinessCard
          key={membership.id}
          membership={membership}
          active={membership.businessId === businessId}
          urgent={membership.id === urgentId}
          onLeave={onLeave}
        />
      ))}
      {shown.length === 0 && (
        <Text role="status" tone="muted" className="py-8 text-center">
          {t("switcher.noMatch")}
        </Text>
      )}
    </>
  );
};
