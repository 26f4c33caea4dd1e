import { ContactEditScreen } from '../../screens/Contacts/ContactEditScreen';
import { ContactScreen } from '../../screens/Contacts/ContactScreen';

export const contactRoutes = {
  Contact: ContactScreen,
  ContactEdit: ContactEditScreen,
};
