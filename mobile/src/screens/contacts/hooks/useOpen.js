import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useBusiness } from "../../../hooks/useBusiness";

export const useOpenContact = () => {
  const navigation = useNavigation();
  const { businessId } = useBusiness();
  return useCallback(
    (contactId) => navigation.navigate("ContactDetail", { businessId, contactId }),
    [navigation, businessId],
  );
};

/** Returns to the chat if the contact was opened from it, so that it is not stacked twice. */
export const useOpenChat = () => {
  const navigation = useNavigation();
  return ({ businessId, id: conversationId }) => {
    const beneath = navigation.getState().routes.at(-2);
    if (beneath?.params?.conversationId === conversationId) navigation.goBack();
    else navigation.navigate("Conversation", { businessId, conversationId });
  };
};
