import Globe from "lucide-react-native/icons/globe";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { Badge } from "../../../components/Badge";
import { t } from "../../../i18n";

const ICONS = { web_form: Globe, support: LifeBuoy };

export const SourceBadge = ({ source }) => (
  <Badge icon={ICONS[source]} label={t(`tickets.sources.${source}`)} />
);
