import { createElement } from "react";
import { presentationOf } from "#core/files";

export const canPlay = (file) =>
  ["audio", "video"].includes(presentationOf(file)) &&
  Boolean(document.createElement("video").canPlayType(file.mime));

/** The browser's own player, which starts at once. */
export const MediaPlayer = ({ file, uri, label, onError }) =>
  createElement(presentationOf(file), {
    src: uri,
    controls: true,
    autoPlay: true,
    playsInline: true,
    "aria-label": label,
    onError,
    style: { width: "100%", maxHeight: 320, borderRadius: 12 },
  });
