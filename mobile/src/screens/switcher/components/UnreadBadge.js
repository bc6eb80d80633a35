import { View } from "react-native";
import { CountBadge } from "../../../components/Badge";
import { t } from "../../../i18n";
import { formatCount } from "../../../i18n/format";

export const UnreadBadge = ({ count }) =>
  count > 0 && (
    <View role="img" aria-label={t("switcher.unread", { amount: formatCount(count) })}>
      <CountBadge count={count} />
    </View>
  );
