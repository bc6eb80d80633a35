import { lazyScreen } from "./lazyScreen";
import { stackOf } from "./stacks";

const screens = () => import("../screens/contacts");

export const ContactsStack = stackOf({
  ContactList: lazyScreen(screens, "ContactsScreen"),
  AddContact: lazyScreen(screens, "AddContactScreen"),
});

export const ContactDetailScreen = lazyScreen(screens, "ContactDetailScreen");

export const contactsLinks = {
  path: "contacts",
  initialRouteName: "ContactList",
  screens: { ContactList: "", AddContact: "new" },
};
