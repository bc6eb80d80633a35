import { useNavigation } from "@react-navigation/native";

/** Returns to the chat if the contact was opened from it, so that it is not stacked twice. */
export const useOpenChat = () => {
  const navigation = useNavigation();
  return ({ businessId, id: conversationId }) => {
    const beneath = navigation.getState().routes.at(-2);
    if (beneath?.params?.conversationId === conversationId) navigation.goBack();
    else navigation.navigate("Conversation", { businessId, conversationId });
  };
};
