import { onlineManager, useMutation, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { Refusal } from "#core/refusal";
import { FILE_EVENTS, nameOf } from "../../../api/files";
import { showToast } from "../../../components/toast";
import { HAND_OVERS } from "../../../device/handOver";
import { useAccount } from "../../../hooks/useAccount";
import { useBusiness } from "../../../hooks/useBusiness";
import { t } from "../../../i18n";

const useUriGetter = (file) => {
  const { files } = useAccount();
  const { businessId } = useBusiness();
  return () => files.uriOf(businessId, file);
};

/** A query for the local address of a file that shows by itself. */
export const useFileUri = (file) =>
  useQuery({
    queryKey: ["file", file.localId ?? file.id],
    queryFn: useUriGetter(file),
    // The copy may be on the device, and may be tidied away once nothing shows it.
    networkMode: "offlineFirst",
    gcTime: 0,
    retry: 1,
  });

const explain = (error) => {
  if (error instanceof Refusal) return error.message;
  return t(onlineManager.isOnline() ? "files.notLoaded" : "common.notCached");
};

/** `mutate(way)` fetches the file, then hands it over in that way, if one is named. */
export const useFileAction = (file) => {
  const getUri = useUriGetter(file);
  return useMutation({
    mutationFn: async (way) => {
      const uri = await getUri();
      if (way) await HAND_OVERS[way](uri, { ...file, name: nameOf(file) });
      return uri;
    },
    onError: (error) => showToast(explain(error)),
  });
};

/** From 0 to 1 while the file is being uploaded, and otherwise null. */
export const useUploadProgress = ({ localId }) => {
  const { live } = useAccount();
  const [progress, setProgress] = useState(null);
  useEffect(
    () =>
      live.on(FILE_EVENTS.uploading, (upload) => {
        if (upload.localId === localId) setProgress(upload.progress);
      }),
    [live, localId],
  );
  return progress;
};
