import LayoutTemplate from "lucide-react-native/icons/layout-template";
import { View } from "react-native";
import { isEditable } from "#core/templates";
import { EmptyState } from "../../components/EmptyState";
import { QueryState } from "../../components/QueryState";
import { Screen, ScrollBody } from "../../components/Screen";
import { TemplatePreview } from "../../components/TemplatePreview";
import { Text } from "../../components/Text";
import { useTemplates } from "../../hooks/useTemplates";
import { t } from "../../i18n";
import { EditorForm } from "./components/EditorForm";
import { TemplateStanding } from "./components/TemplateStanding";
import { useTemplateActions } from "./hooks/useTemplateActions";

const say = (key) => t(`templates.editor.${key}`);

const Editor = ({ templateId, template }) => {
  const actions = useTemplateActions(templateId);
  // The template is pending for a moment even if its submission fails, and the form must outlive that.
  const showsForm = !templateId || actions.isUsed || (template && isEditable(template));
  if (!showsForm && !template) return <EmptyState icon={LayoutTemplate} title={say("missing")} />;
  return (
    <ScrollBody>
      {template && (
        <View className="gap-1 px-1">
          <TemplateStanding template={template}>
            {template.status === "pending" && <Text tone="soft">{say("waiting")}</Text>}
          </TemplateStanding>
        </View>
      )}
      {showsForm ? (
        <EditorForm template={template} actions={actions} />
      ) : (
        <TemplatePreview template={template} />
      )}
    </ScrollBody>
  );
};

export const TemplateEditorScreen = ({ route }) => {
  const { templateId } = route.params ?? {};
  const query = useTemplates();
  const editor = (templates) => (
    <Editor templateId={templateId} template={templates.find(({ id }) => id === templateId)} />
  );
  return (
    <Screen back title={say(templateId ? "title" : "newTitle")}>
      {templateId ? <QueryState query={query}>{editor}</QueryState> : <Editor />}
    </Screen>
  );
};
