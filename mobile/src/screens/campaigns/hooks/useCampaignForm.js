import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { format } from "date-fns/format";
import { toZonedTime } from "date-fns-tz/toZonedTime";
import { randomUUID } from "expo-crypto";
import { useEffect, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { audienceBody, campaignWordsFor } from "#core/schemas/campaigns";
import { blankVariables } from "#core/templates";
import { instantIn, tomorrowMorning } from "#core/zones";
import { serverNow } from "../../../api/serverClock";
import { showError, showToast } from "../../../components/toast";
import { useBusiness } from "../../../hooks/useBusiness";
import { useClock } from "../../../hooks/useClock";
import { useOnline } from "../../../hooks/useOnline";
import { useResourceChange } from "../../../hooks/useResource";
import { t } from "../../../i18n";

// The picker knows only the phone's zone, so its Date stands for the business's wall clock.
const instantOf = (wallClock, timeZone) =>
  instantIn(format(wallClock, "yyyy-MM-dd"), format(wallClock, "HH:mm"), timeZone);

const blankCampaign = (timeZone) => ({
  audienceType: "all",
  audienceTag: null,
  picked: [],
  templateId: null,
  variables: blankVariables({}),
  nameFallback: "",
  later: false,
  wallClock: toZonedTime(tomorrowMorning(serverNow(), timeZone), timeZone),
});

/** Null while the audience is incomplete. Never cached: a price must be today's. */
const usePreview = (audience) => {
  const { api, key } = useBusiness();
  const enabled = audienceBody.safeParse(audience).success;
  const query = useQuery({
    queryKey: key("contacts", "preview", audience),
    queryFn: () => api.post("/campaigns/preview", audience),
    enabled,
    staleTime: 0,
    gcTime: 0,
  });
  return enabled ? query : null;
};

export const useCampaignForm = (templates) => {
  const navigation = useNavigation();
  const { timezone } = useBusiness();
  const online = useOnline();
  const [clientId] = useState(randomUUID);
  const [defaultValues] = useState(() => blankCampaign(timezone));
  const templateOf = ({ templateId }) => templates.find(({ id }) => id === templateId);
  const { control, formState, handleSubmit, setValue, clearErrors } = useForm({
    defaultValues,
    resolver: (typed, ...rest) => zodResolver(campaignWordsFor(templateOf(typed)))(typed, ...rest),
  });
  const values = useWatch({ control });
  const set = (name, value) =>
    setValue(name, value, {
      shouldDirty: true,
      shouldValidate: formState.isSubmitted && Boolean(template),
    });

  const { audienceType, audienceTag, picked, later, wallClock } = values;
  const audience = { audienceType, audienceTag, contactIds: picked.map(({ id }) => id) };
  const preview = usePreview(audience);
  const recipientCount = preview?.data?.recipientCount ?? 0;
  const template = templateOf(values);
  const scheduledAt = later ? instantOf(wallClock, timezone) : null;
  const past = useClock((now) => later && Date.parse(scheduledAt) <= now);

  const confirm = useResourceChange("campaigns", (api, body) => api.post("/campaigns", body), {
    onSuccess: ({ status }) =>
      showToast(t(`campaigns.confirmed.${status === "scheduled" ? "scheduled" : "sending"}`)),
    onError: (error) => {
      showError(error);
      preview?.refetch();
    },
  });
  // After the render that lifts the leave guard.
  useEffect(() => void (confirm.isSuccess && navigation.goBack()), [confirm.isSuccess, navigation]);

  const obstacles = { offline: !online, nobody: recipientCount === 0, template: !template, past };
  const order = { ...audience, clientId, scheduledAt, templateId: template?.id };
  return {
    ...{ control, values, set, template, preview, scheduledAt, past },
    chooseTemplate: (templateId) => {
      setValue("variables", blankVariables(templateOf({ templateId }) ?? {}));
      setValue("templateId", templateId, { shouldDirty: true });
      clearErrors();
    },
    unsaved: formState.isDirty && !confirm.isSuccess,
    obstacle: Object.keys(obstacles).find((name) => obstacles[name]),
    busy: confirm.isPending,
    confirm: handleSubmit((words) =>
      confirm.mutate({ ...order, ...words, expectedCount: recipientCount }),
    ),
  };
};
