import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useBusiness } from "./useBusiness";

/** Goes back to the contact if it is open beneath: a native stack does not take reordering well. */
export const useOpenContact = () => {
  const navigation = useNavigation();
  const { businessId } = useBusiness();
  return useCallback(
    (contactId) => navigation.navigate("ContactDetail", { businessId, contactId }, { pop: true }),
    [navigation, businessId],
  );
};
