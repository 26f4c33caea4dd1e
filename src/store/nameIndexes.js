import { productIndex } from '../features/catalog/catalogSelectors';
import { contactIndex } from '../features/contacts/contactsSelectors';

/** By entity type, the collections that are too large to sort during a tap. */
export const nameIndexes = { contact: contactIndex, product: productIndex };
