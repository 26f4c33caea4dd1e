import Big from 'big.js';
import { formatCount } from '../../utils/text';
import { getBillingAddress } from '../contacts/contactRules';
import { isBillable, isOptionalItem } from '../positions/positionKinds';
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

/**
 * Warns of lines that add nothing to the total. They arrive unnoticed from a
 * document without prices, or from an offer by pasting or switching the type.
 *
 * @returns {string[]} Messages for the user.
 */
export const listUnchargedLineWarnings = ({ type, positions, fixedPrice }) => {
  const { priceSide, hasOptionalItems } = DOCUMENT_TYPES[type];
  if (priceSide !== 'sell' || fixedPrice !== null) {
    return [];
  }
  const unpricedCount = positions.filter(
    position => isBillable(position) && Number(position.unitPrice ?? 0) === 0,
  ).length;
  const optionalCount = hasOptionalItems
    ? 0
    : positions.filter(isOptionalItem).length;
  return [
    unpricedCount > 0 &&
      `${formatCount(unpricedCount, 'line has', 'lines have')} no price.`,
    optionalCount > 0 &&
      `${formatCount(optionalCount, 'line is', 'lines are')} optional and not in the total.`,
  ].filter(Boolean);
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

/** @returns {MissingDetail[]} What the customer needs in order to pay `document`. */
export const listMissingPaymentDetails = ({ document, company }) =>
  DOCUMENT_TYPES[document.type].isInvoice &&
  !company.iban &&
  !company.bankAccountNumber
    ? [{ label: 'Your bank account', owner: 'company', field: 'iban' }]
    : [];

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
