import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";
import { presentationOf } from "#core/files";
import { LIMITS } from "#core/limits";
import { t } from "../../../i18n";
import { FileLabel, FileRow } from "./FileRow";
import { Photo } from "./Photo";
import { useUploadProgress } from "./useFile";

const UploadProgress = ({ file, tone }) => {
  const progress = useUploadProgress(file);
  if (progress === null) return null;
  const percent = Math.round(progress * 100);
  const [track, fill] =
    tone === "onAccent" ? ["bg-onAccent/20", "bg-onAccent"] : ["bg-text/20", "bg-text"];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("files.uploading", { name: file.name })}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`h-1 overflow-hidden rounded-full ${track}`}
    >
      <View className={`h-1 ${fill}`} style={{ width: `${percent}%` }} />
    </View>
  );
};

const Attachment = ({ file, tone }) => {
  if (file.error)
    return <FileLabel file={file} icon={TriangleAlert} hint={t("files.lost")} tone={tone} />;
  if (file.pending) return <FileLabel file={file} busy hint={t("files.arriving")} tone={tone} />;
  // A huge picture is fetched only when asked for.
  const showsInline = presentationOf(file) === "image" && file.size <= LIMITS.uploadBytes;
  return showsInline ? <Photo file={file} tone={tone} /> : <FileRow file={file} tone={tone} />;
};

/** The files of a stored or queued message. `tone` is that of the bubble's text. */
export const Attachments = ({ message: { attachments = [] }, tone = "text" }) =>
  attachments.length > 0 && (
    <View className="w-[240px] max-w-full gap-1.5 py-1">
      {attachments.map((file, index) => (
        <View key={file.localId ?? file.id ?? index} className="gap-1.5">
          <Attachment file={file} tone={tone} />
          {Boolean(file.localId) && <UploadProgress file={file} tone={tone} />}
        </View>
      ))}
    </View>
  );
