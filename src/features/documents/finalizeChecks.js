import Big from 'big.js';
import { getBillingAddress } from '../contacts/contactRules';
import { DOCUMENT_TYPES } from './documentTypes';
import { calculateTotals } from './totals';

const findEmptyMessage = ({ type, positions, fault, workDone }) => {
  if (positions.some(position => position.kind === 'item')) {
    return null;
  }
  if (DOCUMENT_TYPES[type].hasRepairDetails) {
    return fault || workDone ? null : 'Describe the fault, or add a line.';
  }
  return DOCUMENT_TYPES[type].priceSide
    ? 'Add at least one line with a quantity and a price.'
    : 'Add at least one line with a quantity.';
};

/**
 * Finds what the server would reject, so that the user learns it while offline too.
 *
 * @param {import('../../services/api/schema').DocumentInput} draft
 * @returns {string | null} A message for the user.
 */
export const findContentError = draft => {
  const emptyMessage = findEmptyMessage(draft);
  if (emptyMessage) {
    return emptyMessage;
  }
  const totals = calculateTotals({
    ...draft,
    fixedPrice: null,
    deductions: [],
  });
  const fixedPriceBasis =
    draft.priceMode === 'gross' ? totals.grossTotal : totals.netTotal;
  if (draft.fixedPrice !== null && new Big(fixedPriceBasis).lte(0)) {
    return 'A fixed price needs lines that add up to more than zero.';
  }
  if (new Big(totals.netTotal).lt(0) || new Big(totals.grossTotal).lt(0)) {
    return 'The total is below zero. Lower the rebate or add a line.';
  }
  return null;
};

const isAddressComplete = address => Boolean(address?.street && address.city);

/** @typedef {{label: string, owner: 'company' | 'contact', field: string}} MissingDetail */

/** @returns {MissingDetail[]} */
export const listMissingIssuerDetails = company =>
  [
    !isAddressComplete(company.address) && {
      label: 'Your company’s address',
      owner: 'company',
      field: 'address',
    },
    isAddressComplete(company.address) &&
      !company.address.country && {
        label: 'Your company’s country',
        owner: 'company',
        field: 'country',
      },
    !company.taxId && {
      label: 'Your tax ID',
      owner: 'company',
      field: 'taxId',
    },
  ].filter(Boolean);

/** @returns {MissingDetail[]} */
export const listMissingLegalDetails = ({ document, company, contact }) =>
  [
    ...listMissingIssuerDetails(company),
    !isAddressComplete(getBillingAddress(contact)) && {
      label: `Address of ${contact.name}`,
      owner: 'contact',
      field: 'addresses',
    },
    document.taxTreatment === 'reverseCharge' &&
      !contact.vatId && {
        label: `VAT ID of ${contact.name}`,
        owner: 'contact',
        field: 'vatId',
      },
  ].filter(Boolean);
