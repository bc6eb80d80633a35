import { useNavigation } from "@react-navigation/native";
import LayoutTemplate from "lucide-react-native/icons/layout-template";
import Plus from "lucide-react-native/icons/plus";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { Pressable, View } from "react-native";
import { Button, IconButton } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { QueryList } from "../../components/QueryList";
import { Text } from "../../components/Text";
import { showError, showToast } from "../../components/toast";
import { useOnline } from "../../hooks/useOnline";
import { useResourceChange } from "../../hooks/useResource";
import { useTemplates } from "../../hooks/useTemplates";
import { t } from "../../i18n";
import { TemplateStanding } from "./components/TemplateStanding";

const say = (key) => t(`templates.list.${key}`);

const TemplateRow = ({ template, onPress }) => (
  <Pressable
    role="button"
    onPress={onPress}
    className="mx-4 mb-2.5 gap-1 rounded-card border border-border bg-surface px-4 py-3 active:opacity-60"
  >
    <TemplateStanding template={template}>
      <Text variant="small" tone="soft" numberOfLines={2}>
        {template.body}
      </Text>
    </TemplateStanding>
  </Pressable>
);

/** The body of the Templates tab. */
export const TemplateList = () => {
  const navigation = useNavigation();
  const online = useOnline();
  const sync = useResourceChange("templates", (api) => api.post("/templates/sync"), {
    onSuccess: () => showToast(say("synced")),
    onError: (error) => showError(error),
  });
  const open = (templateId) => navigation.navigate("TemplateEditor", { templateId });
  return (
    <QueryList
      query={useTemplates()}
      renderRow={(template) => (
        <TemplateRow template={template} onPress={() => open(template.id)} />
      )}
      empty={<EmptyState icon={LayoutTemplate} title={say("empty")} hint={say("emptyHint")} />}
      ListHeaderComponent={
        <View className="flex-row items-center gap-2 px-4 pb-3 pt-1">
          <Button label={say("add")} icon={Plus} className="flex-1" onPress={() => open()} />
          <IconButton
            label={say("sync")}
            icon={RefreshCw}
            disabled={!online || sync.isPending}
            onPress={() => sync.mutate()}
          />
        </View>
      }
    />
  );
};
