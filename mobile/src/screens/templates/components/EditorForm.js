import { useState } from "react";
import { useController } from "react-hook-form";
import { isDeletable, TEMPLATE_CATEGORIES } from "#core/templates";
import { describeError } from "../../../api/errors";
import { Button } from "../../../components/Button";
import { Section } from "../../../components/Card";
import { ChipChoice } from "../../../components/Chip";
import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { FieldError, FormField } from "../../../components/FormField";
import { LeaveGuard } from "../../../components/LeaveGuard";
import { useOnline } from "../../../hooks/useOnline";
import { t } from "../../../i18n";
import { useTemplateForm } from "../hooks/useTemplateForm";
import { CodeFields } from "./CodeFields";
import { WrittenFields } from "./WrittenFields";

const say = (key) => t(`templates.editor.${key}`);

const CATEGORIES = TEMPLATE_CATEGORIES.map((value) => ({
  value,
  label: t(`templates.categories.${value}`),
}));

const IdentityFields = ({ control, isFixed }) => {
  const { field: category } = useController({ control, name: "category" });
  const code = { control, autoCapitalize: "none", autoCorrect: false };
  return (
    <>
      {!isFixed && (
        <>
          <FormField {...code} name="name" label={say("name")} hint={say("nameHint")} />
          <FormField {...code} name="language" label={say("language")} hint={say("languageHint")} />
        </>
      )}
      <Section title={say("category")}>
        <ChipChoice
          label={say("category")}
          options={CATEGORIES}
          value={category.value}
          onChange={category.onChange}
        />
      </Section>
    </>
  );
};

export const EditorForm = ({ template, actions }) => {
  const { control, handleSubmit, formState, content } = useTemplateForm(template);
  const [askingToDelete, setAskingToDelete] = useState(false);
  const online = useOnline();
  const Fields = content.category === "authentication" ? CodeFields : WrittenFields;

  const problem = [
    !online && t("common.needsConnection"),
    formState.isSubmitted && Object.keys(formState.errors).length > 0 && say("checkFields"),
    actions.error && describeError(actions.error),
  ].find(Boolean);
  const button = (action, onPress = handleSubmit((fields) => actions.run(action, fields))) => ({
    disabled: !online || ![null, action].includes(actions.running),
    busy: actions.running === action,
    onPress,
  });

  return (
    <>
      <IdentityFields control={control} isFixed={Boolean(template?.externalId)} />
      <Fields control={control} content={content} />
      <FieldError message={problem} />
      <Button label={say("submit")} {...button("submit")} />
      <Button kind="secondary" label={say("saveDraft")} {...button("save")} />
      {template && isDeletable(template) && (
        <Button
          kind="danger"
          label={say("delete")}
          {...button("delete", () => setAskingToDelete(true))}
        />
      )}
      <ConfirmSheet
        open={askingToDelete}
        onClose={() => setAskingToDelete(false)}
        title={say("deleteQuestion")}
        confirmLabel={t("common.delete")}
        onConfirm={() => actions.run("delete")}
      />
      <LeaveGuard unsaved={formState.isDirty && !actions.isDone} />
    </>
  );
};
