import { roundAmount, toDecimal, toDecimalString } from '../../utils/decimal';
import { isOptionalItem } from '../positions/positionKinds';
import { clonePositions, omitDocumentLinks } from '../positions/positionTree';
import { buildDocument } from './documentBuilders';
import { DOCUMENT_TYPES } from './documentTypes';
import { calculateTotals } from './totals';

/** @typedef {import('../../services/api/schema').Document} Document */

const pickInheritedFields = source => ({
  contactId: source.contactId,
  siteId: source.siteId,
  subject: source.subject,
  buyerReference: source.buyerReference,
  taxTreatment: source.taxTreatment,
  priceMode: source.priceMode,
  fixedPrice: source.fixedPrice,
});

const copyTenderPosition = position => ({
  ...omitDocumentLinks(position),
  ...(position.itemNumber && { itemNumber: position.itemNumber }),
});

/**
 * Builds an unlinked draft. Prices are kept; time entry references are dropped.
 * A bid keeps its tender and item numbers, so that it can be revised.
 * Without its order, a partial or final invoice becomes a plain one.
 *
 * @param {Document} source With positions.
 */
export const buildCopy = (source, { date }) =>
  buildDocument({
    ...pickInheritedFields(source),
    type: DOCUMENT_TYPES[source.type].isCreatable ? source.type : 'invoice',
    date,
    introText: source.introText,
    closingText: source.closingText,
    fault: source.fault,
    workDone: source.workDone,
    tenderId: source.tenderId,
    positions: clonePositions(
      source.positions.map(
        source.tenderId ? copyTenderPosition : omitDocumentLinks,
      ),
    ),
  });

const raiseFixedPrice = (source, addedItems) => {
  if (source.fixedPrice === null) {
    return null;
  }
  const { netTotal, grossTotal } = calculateTotals({
    positions: addedItems,
    taxTreatment: source.taxTreatment,
  });
  return toDecimalString(
    toDecimal(source.fixedPrice).plus(
      source.priceMode === 'gross' ? grossTotal : netTotal,
    ),
  );
};

/** The share of the fixed price of `source` that falls to `positions`, or null without one. */
export const scaleFixedPrice = (source, positions) => {
  if (source.fixedPrice === null) {
    return null;
  }
  const calculateBasis = lines =>
    calculateTotals({ positions: lines, taxTreatment: source.taxTreatment })[
      source.priceMode === 'gross' ? 'grossTotal' : 'netTotal'
    ];
  return roundAmount(
    toDecimal(source.fixedPrice)
      .times(calculateBasis(positions))
      .div(calculateBasis(source.positions)),
  ).toFixed(2);
};

/** Builds a draft that follows `source`. Intro and closing text belong to the source's type and are dropped. */
export const buildLinkedDraft = (source, fields) =>
  buildDocument({
    ...pickInheritedFields(source),
    sourceDocId: source.id,
    orderId: source.type === 'order' ? source.id : source.orderId,
    serviceStartDate: source.serviceStartDate,
    serviceEndDate: source.serviceEndDate,
    ...fields,
  });

/**
 * Builds a draft of `type` with the lines of `source`. Optional items in
 * `acceptedItemIds` become regular items and raise a fixed price; the others
 * are dropped, unless `type` has optional items too.
 *
 * @param {Document} source A locked document with positions.
 */
export const buildConversion = (
  source,
  { type, date, acceptedItemIds = [] },
) => {
  const isAccepted = position => acceptedItemIds.includes(position.id);
  const positions = source.positions
    .map(position =>
      isAccepted(position) ? { ...position, isOptional: false } : position,
    )
    .filter(
      position =>
        DOCUMENT_TYPES[type].hasOptionalItems || !isOptionalItem(position),
    );
  return buildLinkedDraft(source, {
    type,
    date,
    introText: source.workDone,
    fixedPrice: DOCUMENT_TYPES[type].priceSide
      ? raiseFixedPrice(source, positions.filter(isAccepted))
      : null,
    positions: clonePositions(positions),
  });
};
