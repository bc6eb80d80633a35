import { useQuery } from "@tanstack/react-query";
import { Platform } from "react-native";
import { Card, Row } from "../../../components/Card";
import { DEVICE_QUERY } from "../../../components/notifications/usePermission";
import { isChannelBlocked, openChannelSettings } from "../../../device/push/android";
import { useBusiness } from "../../../hooks/useBusiness";
import { t } from "../../../i18n";

const AndroidChannel = () => {
  const { businessId } = useBusiness();
  const { data: blocked } = useQuery({
    queryKey: ["device", "channelBlocked", businessId],
    queryFn: () => isChannelBlocked(businessId),
    ...DEVICE_QUERY,
  });
  const words = `notifications.channel.${blocked ? "blocked" : "open"}`;
  return (
    <Card>
      <Row
        title={t(words)}
        hint={t(`${words}Hint`)}
        tone={blocked ? "warning" : undefined}
        onPress={() => openChannelSettings(businessId)}
      />
    </Card>
  );
};

/** Android keeps a sound and a switch of its own for each business. */
export const SystemChannelCard = () => Platform.OS === "android" && <AndroidChannel />;
