import { useQuery } from "@tanstack/react-query";
import { membershipsQuery } from "../api/memberships";
import { useAccount } from "./useAccount";

/** `select` narrows what a component re-renders for, as counts change all the time. */
export const useMemberships = (select) => useQuery({ ...membershipsQuery(useAccount()), select });

/** One business's whole membership, live: its counts, settings, `channels` and `channelProblems`. */
export const useMembership = (businessId) =>
  useMemberships((all) => all.find((membership) => membership.businessId === businessId)).data;
