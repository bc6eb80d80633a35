import FileText from "lucide-react-native/icons/file-text";
import Image from "lucide-react-native/icons/image";
import Mic from "lucide-react-native/icons/mic";
import Video from "lucide-react-native/icons/video";
import { t } from "../../../i18n";

const KILOBYTE = 1024;
const ICONS = { image: Image, audio: Mic, video: Video };

export const iconOf = ({ mime }) => ICONS[mime?.split("/")[0]] ?? FileText;

export const formatSize = (bytes) =>
  bytes < 1000 * KILOBYTE
    ? t("files.sizes.kilobytes", { amount: Math.ceil(bytes / KILOBYTE) })
    : t("files.sizes.megabytes", { amount: (bytes / KILOBYTE ** 2).toFixed(1) });
