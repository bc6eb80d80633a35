import { useController, useForm } from "react-hook-form";
import { LIMITS } from "#core/limits";
import { Button } from "../../../components/Button";
import { ChipChoice } from "../../../components/Chip";
import { FieldError, FormField } from "../../../components/FormField";
import { QueryState } from "../../../components/QueryState";
import { Text } from "../../../components/Text";
import { useMembers } from "../../../hooks/useResource";
import { t } from "../../../i18n";

const say = (key) => t(`conversation.handOver.${key}`);

export const HandOverForm = ({ conversation, act, disabled }) => {
  const { control, handleSubmit } = useForm({ defaultValues: { assigneeId: null, note: "" } });
  const { field, fieldState } = useController({
    control,
    name: "assigneeId",
    rules: { required: say("teammateMissing") },
  });
  const teammateChoice = (members) => {
    const options = members
      .filter(({ id }) => id !== conversation.assigneeId)
      .map(({ id, displayName, away }) => ({
        value: id,
        label: away ? `${displayName} · ${t("chat.assign.away")}` : displayName,
      }));
    if (options.length === 0) return <Text tone="muted">{say("noTeammates")}</Text>;
    return (
      <ChipChoice
        label={say("teammate")}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    );
  };
  return (
    <>
      <QueryState query={useMembers()}>{teammateChoice}</QueryState>
      <FieldError message={fieldState.error?.message} />
      <FormField
        control={control}
        name="note"
        label={say("note")}
        hint={say("noteHint")}
        rules={{ validate: (note) => note.trim() !== "" || say("noteMissing") }}
        maxLength={LIMITS.handOverNote}
        multiline
      />
      <Button
        label={t("conversation.actions.handOver")}
        disabled={disabled}
        onPress={handleSubmit((fields) => act({ path: "hand-over", ...fields }))}
      />
    </>
  );
};
