import { View } from "react-native";
import { Badge } from "../../../components/Badge";
import { Text } from "../../../components/Text";
import { t } from "../../../i18n";

const TONES = {
  draft: "muted",
  pending: "accentText",
  approved: "good",
  paused: "warning",
  rejected: "danger",
  disabled: "danger",
};

/** A template's name and status, and the platform's reason if it cannot be sent. */
export const TemplateStanding = ({ template, children }) => {
  const { name, category, language, status, rejectedReason, limitation } = template;
  const reason = rejectedReason ?? limitation;
  return (
    <>
      <View className="flex-row items-center gap-2">
        <Text weight="semibold" numberOfLines={1} className="flex-1">
          {name}
        </Text>
        <Badge label={t(`templates.statuses.${status}`)} tone={TONES[status]} />
      </View>
      <Text variant="caption" tone="muted">
        {t(`templates.categories.${category}`)} · {language}
      </Text>
      {children}
      {reason && (
        <Text
          variant="small"
          weight="medium"
          tone={TONES[status] === "danger" ? "danger" : "warning"}
        >
          {reason}
        </Text>
      )}
    </>
  );
};
