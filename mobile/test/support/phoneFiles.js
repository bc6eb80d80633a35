// The phone's side of files. The disk is expo-file-system's own in-memory one.
import { File, Paths } from "expo-file-system";

const { FormData: NodeFormData, Blob } = globalThis;

/** React Native reads a part's bytes from its `uri`. */
globalThis.FormData = class extends NodeFormData {
  append(field, { uri, name, type }) {
    super.append(field, new Blob([new File(uri).bytesSync()], { type }), encodeURIComponent(name));
  }
};

File.downloadFileAsync = async (url, place, { headers }) => {
  const { data } = await require("axios").get(url, { headers, responseType: "arraybuffer" });
  place.write(new Uint8Array(data));
};

/** Writes a file where a picker would leave it, and gives its address. */
export const pickedFile = (name, contents) => {
  const file = new File(Paths.cache, name);
  file.write(contents);
  return file.uri;
};

export const textAt = (uri) => new File(uri).text();
