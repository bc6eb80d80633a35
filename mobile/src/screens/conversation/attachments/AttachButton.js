import Camera from "lucide-react-native/icons/camera";
import Image from "lucide-react-native/icons/image";
import Paperclip from "lucide-react-native/icons/paperclip";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { IconButton } from "../../../components/Button";
import { MenuSheet } from "../../../components/MenuSheet";
import { t } from "../../../i18n";
import { SOURCES } from "./useAttachments";

const ICONS = { photos: Image, camera: Camera, documents: Paperclip };

/** The composer's "+". `more` adds `{ title, hint, icon, onPress }` choices below the files. */
export const AttachButton = ({ files, more = [], className = "" }) => {
  const [open, setOpen] = useState(false);
  const choices = SOURCES.map((source) => ({
    title: t(`files.sources.${source}`),
    hint: t(`files.hints.${source}`),
    icon: ICONS[source],
    onPress: () => files.pick(source),
  }));
  return (
    <>
      <IconButton
        label={t("files.attach")}
        icon={Plus}
        tone="accentText"
        className={`bg-avatar ${className}`}
        onPress={() => setOpen(true)}
      />
      <MenuSheet
        open={open}
        title={t("files.addToMessage")}
        choices={[...choices, ...more]}
        onClose={() => setOpen(false)}
      />
    </>
  );
};
