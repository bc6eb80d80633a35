import ChevronRight from "lucide-react-native/icons/chevron-right";
import Clock from "lucide-react-native/icons/clock";
import Hourglass from "lucide-react-native/icons/hourglass";
import { Pressable, View } from "react-native";
import { closingIn, mostUrgentChatId } from "#core/urgency";
import { serverNow } from "../../../api/serverClock";
import { useWaited, waitTone } from "../../../components/ChatBadges";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { useClock } from "../../../hooks/useClock";
import { t } from "../../../i18n";
import { formatCount, formatSpan } from "../../../i18n/format";
import { Fact } from "./Fact";

/** Who is waiting in a business. `onOpen` gets the id of its most urgent chat. */
export const WaitingLine = ({ membership, onOpen }) => {
  const { waitingCount, oldestWaitingSince, waitTargetMinutes } = membership;
  const waited = useWaited(oldestWaitingSince);
  const closing = useClock((now) => {
    const msLeft = closingIn(membership, now);
    return msLeft && formatSpan(msLeft);
  });
  return (
    <Pressable
      role="button"
      accessibilityHint={t("switcher.openUrgent")}
      onPress={() => onOpen(mostUrgentChatId(membership, serverNow()))}
      className="min-h-[44px] flex-row items-center gap-1 border-t border-border px-3.5 py-2 active:opacity-60"
    >
      <View className="flex-1 gap-1.5">
        <Fact icon={Hourglass} tone={waitTone(waited, waitTargetMinutes)}>
          {t("switcher.waiting", { amount: formatCount(waitingCount), span: formatSpan(waited) })}
        </Fact>
        {closing && (
          <Fact icon={Clock} tone="warning">
            {t("switcher.closing", { span: closing })}
          </Fact>
        )}
      </View>
      <Text variant="small" weight="semibold" tone="accentText">
        {t("switcher.answer")}
      </Text>
      <Icon as={ChevronRight} size={15} tone="accentText" />
    </Pressable>
  );
};
