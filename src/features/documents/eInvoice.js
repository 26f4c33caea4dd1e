import { getBillingAddress } from '../contacts/contactRules';
import { DOCUMENT_TYPES } from './documentTypes';
import { listMissingPaymentDetails } from './finalizeChecks';

export const supportsEInvoice = ({ type }) =>
  DOCUMENT_TYPES[type].isInvoice || type === 'creditNote';

/** A draft without a buyer reference takes that of its contact when it is finalized. */
export const isXRechnungRequested = ({ document, contact }) =>
  supportsEInvoice(document) &&
  Boolean(document.buyerReference || contact.buyerReference);

/** Lists what XRechnung requires beyond `listMissingLegalDetails`, in the same form. */
export const listMissingXRechnungDetails = ({ document, company, contact }) => {
  if (!isXRechnungRequested({ document, contact })) {
    return [];
  }
  return [
    !company.address.zip && {
      label: 'Your postcode',
      owner: 'company',
      field: 'zip',
    },
    !company.phone && {
      label: 'Your phone number',
      owner: 'company',
      field: 'phone',
    },
    !company.email && {
      label: 'Your e-mail address',
      owner: 'company',
      field: 'email',
    },
    ...listMissingPaymentDetails({ document, company }),
    !getBillingAddress(contact)?.zip && {
      label: `Postcode of ${contact.name}`,
      owner: 'contact',
      field: 'zip',
    },
    !contact.email && {
      label: `E-mail address of ${contact.name}`,
      owner: 'contact',
      field: 'email',
    },
  ].filter(Boolean);
};
