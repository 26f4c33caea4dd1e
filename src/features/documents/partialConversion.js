import { roundAmount, toDecimal, ZERO } from '../../utils/decimal';
import { getLanguage } from '../../utils/locale';
import { buildOutline } from '../positions/outline';
import { buildItem } from '../positions/positionBuilders';
import { isBillable } from '../positions/positionKinds';
import { clonePositions } from '../positions/positionTree';
import { buildLinkedDraft, scaleFixedPrice } from './conversion';
import { calculateUncreditedTotal, getUncreditedBreakdown } from './deductions';
import { addLaborShares } from './laborShare';
import { calculateTotals } from './totals';

/**
 * The part of an order to invoice, or of an invoice to credit.
 *
 * @typedef {object} Portion
 * @property {'all' | 'percentage' | 'amount' | 'quantities'} mode
 * @property {string} [percent]
 * @property {string} [amount]
 * @property {'net' | 'gross'} [priceMode] The basis of `amount`.
 * @property {string} [text] The line text for a percentage or an amount.
 * @property {Record<string, string>} [quantities] By the ID of the source's item.
 */

const buildRateLines = (breakdown, text) =>
  breakdown
    .filter(({ net }) => !toDecimal(net).eq(0))
    .map(({ vatRate, net }, sort) =>
      buildItem({ text, sort, vatRate, unitPrice: net }),
    );

/** Splits `amount` over the VAT rates of `source` as a fixed price would be split. */
const buildAmountFields = (source, { amount, priceMode, text }, documents) => {
  const allocation = calculateTotals({
    positions: buildRateLines(getUncreditedBreakdown(source, documents), text),
    priceMode,
    fixedPrice: amount,
  });
  const positions = addLaborShares(
    buildRateLines(allocation.vatBreakdown, text),
    source,
  );
  // Some gross amounts result from no net amount, and need a fixed price.
  const isExact =
    calculateTotals({ positions }).grossTotal === allocation.grossTotal;
  return { positions, priceMode, fixedPrice: isExact ? null : amount };
};

const convertPercentToAmount = (source, { percent, text }) => {
  const isGross = source.fixedPrice !== null && source.priceMode === 'gross';
  const total = toDecimal(isGross ? source.grossTotal : source.netTotal);
  return {
    amount: roundAmount(total.times(percent).div(100)).toFixed(2),
    priceMode: isGross ? 'gross' : 'net',
    text,
  };
};

/** Keeps the items that have a quantity, and the groups above them. */
const buildQuantityFields = (source, { quantities }) => {
  const requiredGroupIds = new Set();
  const positions = [];
  for (const { position } of [...buildOutline(source.positions)].reverse()) {
    const qty = quantities[position.id] ?? '0';
    if (isBillable(position) && !toDecimal(qty).eq(0)) {
      // The final invoice claims the time entries.
      positions.push({
        ...position,
        qty,
        sourcePositionId: position.id,
        timeEntryIds: [],
      });
      requiredGroupIds.add(position.parentId);
    } else if (requiredGroupIds.has(position.id)) {
      positions.push(position);
      requiredGroupIds.add(position.parentId);
    }
  }
  return {
    positions: clonePositions(positions.reverse()),
    fixedPrice: scaleFixedPrice(source, positions),
  };
};

const buildPortionFields = (source, portion, documents) => {
  switch (portion.mode) {
    case 'percentage':
      return buildAmountFields(
        source,
        convertPercentToAmount(source, portion),
        documents,
      );
    case 'amount':
      return buildAmountFields(source, portion, documents);
    case 'quantities':
      return buildQuantityFields(source, portion);
    default:
      return {
        positions: clonePositions(source.positions),
        isCancellation: true,
      };
  }
};

/**
 * Builds a partial invoice for an order, or a credit note for an invoice.
 *
 * @param {import('../../services/api/schema').Document} source With positions.
 * @param {{type: string, date: string, portion: Portion, documents: object[]}} options
 */
export const buildPartialConversion = (
  source,
  { type, date, portion, documents },
) => {
  const buildDraft = part =>
    buildLinkedDraft(source, {
      type,
      date,
      ...buildPortionFields(source, part, documents),
    });
  const draft = buildDraft(portion);
  // Only a cancellation is sure to return the remaining VAT to the cent.
  const isWholeRest =
    type === 'creditNote' &&
    calculateTotals(draft).grossTotal ===
      calculateUncreditedTotal(source, documents);
  return isWholeRest ? buildDraft({ mode: 'all' }) : draft;
};

/** The quantity of `item` that `usedQty` leaves. A negative line stays negative. */
export const calculateRemainingQuantity = (item, usedQty = '0') => {
  const remainingQty = toDecimal(item.qty).minus(usedQty);
  return (remainingQty.times(item.qty).gt(0) ? remainingQty : ZERO).toFixed();
};

const LINE_TEXTS = {
  partialInvoice: { en: 'Payment on account', de: 'Abschlagszahlung' },
  creditNote: { en: 'Price reduction', de: 'Preisnachlass' },
};

/** The standard line text, in the language in which the company's documents print. */
export const getDefaultLineText = (type, locale) =>
  LINE_TEXTS[type][getLanguage(locale)];
