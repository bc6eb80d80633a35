import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { LIMITS } from "#core/limits";
import { handOverBody } from "#core/schemas/conversations";
import { Button } from "../../../components/Button";
import { ChipChoice } from "../../../components/Chip";
import { FieldError, FormField } from "../../../components/FormField";
import { QueryState } from "../../../components/QueryState";
import { Text } from "../../../components/Text";
import { useBusiness } from "../../../hooks/useBusiness";
import { useMembers } from "../../../hooks/useResource";
import { t } from "../../../i18n";
import { useDraft } from "../hooks/useDraft";

const say = (key, values) => t(`conversation.handOver.${key}`, values);

const optionFor = ({ id, displayName, away }) => ({
  value: id,
  label: away ? `${displayName} · ${t("chat.assign.away")}` : displayName,
});

const Form = ({ conversationId, teammates, act, disabled }) => {
  // A sheet closes with a stray swipe, which must not cost the note.
  const [draft, setDraft] = useDraft(conversationId, "handOver");
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(handOverBody),
    defaultValues: { assigneeId: teammates.length === 1 ? teammates[0].id : null, note: draft },
  });
  const { field, fieldState } = useController({ control, name: "assigneeId" });
  return (
    <>
      <Text variant="small" weight="semibold" tone="soft" className="-mb-2 px-1">
        {say("teammate")}
      </Text>
      <ChipChoice
        label={say("teammate")}
        options={teammates.map(optionFor)}
        value={field.value}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.error && say("teammateMissing")} />
      <FormField
        control={control}
        name="note"
        label={say("note")}
        hint={say("noteHint", { length: draft.trim().length, most: LIMITS.handOverNote })}
        rules={{ onChange: ({ target }) => setDraft(target.value) }}
        multiline
      />
      <Button
        label={t("conversation.actions.handOver")}
        disabled={disabled}
        onPress={handleSubmit(async (fields) => (await act("handOver", fields)) && setDraft(""))}
      />
    </>
  );
};

export const HandOverForm = ({ conversation, ...props }) => {
  const { memberId } = useBusiness();
  return (
    <QueryState query={useMembers()}>
      {(members) => {
        const teammates = members.filter(({ id }) => id !== memberId);
        if (teammates.length === 0) return <Text tone="muted">{say("noTeammates")}</Text>;
        return <Form conversationId={conversation.id} teammates={teammates} {...props} />;
      }}
    </QueryState>
  );
};
