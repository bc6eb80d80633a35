export { AddContactScreen } from "./AddContactScreen";
export { ContactDetailScreen } from "./ContactDetailScreen";
export { ContactsScreen } from "./ContactsScreen";
