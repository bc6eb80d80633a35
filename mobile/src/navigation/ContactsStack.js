import { lazyScreen } from "./lazyScreen";
import { stackOf } from "./stacks";

export const ContactsStack = stackOf({
  ContactList: lazyScreen("contacts", "ContactsScreen"),
  AddContact: lazyScreen("contacts", "AddContactScreen"),
});

export const ContactDetailScreen = lazyScreen("contacts", "ContactDetailScreen");

export const contactsLinks = {
  path: "contacts",
  initialRouteName: "ContactList",
  screens: { ContactList: "", AddContact: "new" },
};
