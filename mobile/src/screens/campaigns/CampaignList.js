import { useNavigation } from "@react-navigation/native";
import Megaphone from "lucide-react-native/icons/megaphone";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { Button } from "../../components/Button";
import { ConfirmSheet } from "../../components/ConfirmSheet";
import { EmptyState } from "../../components/EmptyState";
import { QueryList } from "../../components/QueryList";
import { showError } from "../../components/toast";
import { usePagedResource, useResourceChange } from "../../hooks/useResource";
import { t } from "../../i18n";
import { CampaignCard } from "./components/CampaignCard";

const say = (key) => t(`campaigns.${key}`);

/** The body of the Campaigns tab. */
export const CampaignList = () => {
  const navigation = useNavigation();
  const [cancellingId, setCancellingId] = useState(null);
  const cancel = useResourceChange("campaigns", (api, id) => api.post(`/campaigns/${id}/cancel`), {
    onError: (error) => showError(error),
  });
  return (
    <>
      <QueryList
        query={usePagedResource("campaigns", "/campaigns")}
        renderRow={(campaign) => (
          <CampaignCard campaign={campaign} onCancel={() => setCancellingId(campaign.id)} />
        )}
        empty={<EmptyState icon={Megaphone} title={say("empty.title")} hint={say("empty.hint")} />}
        ListHeaderComponent={
          <Button
            label={say("add")}
            icon={Plus}
            className="mx-4 mb-3 mt-1"
            onPress={() => navigation.navigate("CampaignComposer")}
          />
        }
      />
      <ConfirmSheet
        open={cancellingId !== null}
        title={say("cancel.title")}
        message={say("cancel.hint")}
        confirmLabel={say("cancel.confirm")}
        cancelLabel={say("cancel.keep")}
        onConfirm={() => cancel.mutate(cancellingId)}
        onClose={() => setCancellingId(null)}
      />
    </>
  );
};
