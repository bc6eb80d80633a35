import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { showToast } from "../../../components/toast";
import { useResourceChange } from "../../../hooks/useResource";
import { t } from "../../../i18n";

const ANNOUNCEMENTS = { save: "templates.editor.saved", submit: "templates.editor.submitted" };

/** `run("save" | "submit" | "delete", fields)`. Each leaves the editor once it has worked. */
export const useTemplateActions = (templateId) => {
  const navigation = useNavigation();
  // A refused submission leaves a draft, which the next try must change rather than repeat.
  const savedId = useRef(templateId);

  const change = useResourceChange("templates", async (api, { action, fields }) => {
    const path = () => `/templates/${savedId.current}`;
    if (action === "delete") return api.delete(path());
    const saving = savedId.current ? api.put(path(), fields) : api.post("/templates", fields);
    savedId.current = (await saving).id;
    if (action === "submit") await api.post(`${path()}/submit`);
  });

  const action = change.variables?.action;
  const { isSuccess: isDone } = change;
  // After the render that lifts the leave guard.
  useEffect(() => {
    if (!isDone) return;
    if (ANNOUNCEMENTS[action]) showToast(t(ANNOUNCEMENTS[action]));
    // Opened by a link, the editor has Campaigns beneath it.
    navigation.popTo("ManageHome", { section: "templates" }, { merge: true });
  }, [isDone, action, navigation]);

  return {
    run: (action, fields) => change.mutate({ action, fields }),
    running: change.isPending ? action : null,
    error: change.error,
    isUsed: !change.isIdle,
    isDone,
  };
};
