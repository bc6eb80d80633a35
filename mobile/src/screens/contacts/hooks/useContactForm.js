import { zodResolver } from "@hookform/resolvers/zod";
import { useMemo } from "react";
import { useForm } from "react-hook-form";
import { readablePhone } from "#core/phones";
import { contactForm } from "#core/schemas/contacts";
import { describeError } from "../../../api/errors";
import { useResourceChange } from "../../../hooks/useResource";

const resolver = zodResolver(contactForm);

const valuesOf = ({ name = "", phone, email, tags = [], notes = "" } = {}) => ({
  name,
  phone: phone ? readablePhone(phone) : "",
  email: email ?? "",
  tags: tags.join(", "),
  notes,
});

/**
 * Adds a contact, or changes `contact`. A teammate's change reaches the fields that are untouched
 * here, and only the touched ones are sent, so that neither undoes the other's work.
 */
export const useContactForm = (contact, onSaved) => {
  const values = useMemo(() => valuesOf(contact), [contact]);
  const form = useForm({ resolver, values, resetOptions: { keepDirtyValues: true } });
  const { dirtyFields, errors, isSubmitting } = form.formState;
  const touchedOf = (fields) =>
    Object.fromEntries(Object.entries(fields).filter(([name]) => dirtyFields[name]));

  const change = useResourceChange(
    "contacts",
    (api, fields) =>
      contact
        ? api.patch(`/contacts/${contact.id}`, touchedOf(fields))
        : api.post("/contacts", fields),
    {
      onSuccess: (saved) => {
        form.reset(valuesOf(saved), { keepDirtyValues: false });
        onSaved?.();
      },
      onError: (error) => {
        const { field = "root", message = describeError(error) } = error.details ?? {};
        form.setError(field, { message }, { shouldFocus: true });
      },
    },
  );

  const refusal = change.error?.details;
  return {
    control: form.control,
    unsaved: Object.keys(dirtyFields).length > 0,
    saving: isSubmitting || change.isPending,
    saved: change.data,
    problem: errors.root?.message,
    duplicate: refusal?.contactId && errors[refusal.field] ? refusal : null,
    save: form.handleSubmit((fields) => change.mutate(fields)),
  };
};
