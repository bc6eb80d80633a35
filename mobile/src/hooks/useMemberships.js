import { useQuery } from "@tanstack/react-query";
import { membershipsQuery } from "../api/memberships";
import { useAccount } from "./useAccount";

/** `select` narrows what a component re-renders for, as counts change all the time. */
export const useMemberships = (select) => useQuery({ ...membershipsQuery(useAccount()), select });
