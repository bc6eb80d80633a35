import { getDocumentAsync } from "expo-document-picker";

/** Gives `{ uri, name, mime }` for each file chosen, and nothing if the person backs out. */
export const pickDocuments = async (type = "*/*") => {
  const { assets } = await getDocumentAsync({ type, multiple: true, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType }) => ({
    uri,
    name,
    mime: mimeType || "application/octet-stream",
  }));
};
