import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { ticketFields } from "#core/schemas/tickets";
import { describeError } from "../api/errors";
import { useResourceChange } from "./useResource";

const resolver = zodResolver(ticketFields);

/** `drafts` maps a conversation's id to what was typed about it. */
export const useOpenTicketForm = ({ id: conversationId, subject }, drafts, onOpened) => {
  // Trying again after a lost answer must not open a second ticket.
  const [clientId] = useState(randomUUID);
  const defaultValues = drafts.get(conversationId) ?? { subject: subject ?? "", body: "" };
  const form = useForm({ resolver, defaultValues });
  const { subscribe } = form;
  const opening = useResourceChange("tickets", (api, ticket) => api.post("/tickets", ticket));

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => drafts.set(conversationId, values),
      }),
    [subscribe, drafts, conversationId],
  );

  const submit = form.handleSubmit(async (fields) => {
    try {
      await opening.mutateAsync({ ...fields, conversationId, clientId });
      drafts.delete(conversationId);
      onOpened();
    } catch (error) {
      form.setError("root", { message: describeError(error) });
    }
  });
  return { form, submit };
};
