import { useEffect, useState } from "react";
import { COMMANDS } from "#core/events";
import { SECOND } from "#core/time";
import { LIVE } from "../../../api/live";
import { useAccount } from "../../../hooks/useAccount";
import { useInView } from "./useInView";

const REPEAT_MS = 20 * SECOND;

// Long enough to cover a pause for thought.
const TYPING_LASTS_MS = 10 * SECOND;

/** Tells the team that I have the chat open, and that I am typing while `reply` keeps changing. */
export const useAnnouncePresence = (conversationId, reply) => {
  const { live } = useAccount();
  const inView = useInView();
  const [restingReply, setRestingReply] = useState(reply);
  const typing = reply !== "" && reply !== restingReply;

  useEffect(() => {
    const timer = setTimeout(setRestingReply, TYPING_LASTS_MS, reply);
    return () => clearTimeout(timer);
  }, [reply]);

  useEffect(() => {
    if (!inView) return;
    const announce = () => live.send(COMMANDS.setPresence, { conversationId, typing });
    announce();
    const repeat = setInterval(announce, REPEAT_MS);
    const stopHearing = live.on(LIVE.joined, announce);
    return () => {
      clearInterval(repeat);
      stopHearing();
    };
  }, [live, inView, conversationId, typing]);

  useEffect(() => {
    if (inView) return () => void live.send(COMMANDS.setPresence, { conversationId: null });
  }, [live, inView]);
};
