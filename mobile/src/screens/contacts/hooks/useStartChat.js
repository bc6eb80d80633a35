import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { showError } from "../../../components/toast";
import { useBusiness } from "../../../hooks/useBusiness";
import { useOpenChat } from "./useOpenChat";

/** `step` is null, "channel" while one is being chosen, or "subject" for an email. */
export const useStartChat = (contact, chats) => {
  const { api, channels: connected } = useBusiness();
  const [step, setStep] = useState(null);
  const openChat = useOpenChat();
  const start = useMutation({
    mutationFn: (body) => api.post(`/contacts/${contact.id}/conversations`, body),
    onSuccess: (chat) => {
      setStep(null);
      openChat(chat);
    },
    onError: (error) => showError(error),
  });

  const hasChatOn = (wanted) => chats.some(({ channel }) => channel === wanted);
  const ways = [
    (contact.phone || hasChatOn("whatsapp")) && "whatsapp",
    contact.email && "email",
    hasChatOn("web") && "web",
  ]
    .filter(Boolean)
    .map((channel) => ({ channel, usable: channel === "web" || connected.includes(channel) }));
  const usable = ways.filter((way) => way.usable);
  const choose = (channel) =>
    channel === "email" ? setStep("subject") : start.mutate({ channel });

  return {
    step,
    ways,
    choose,
    busy: start.isPending,
    begin: () => (usable.length === 1 ? choose(usable[0].channel) : setStep("channel")),
    writeEmail: ({ subject }) => start.mutate({ channel: "email", subject }),
    cancel: () => setStep(null),
  };
};
