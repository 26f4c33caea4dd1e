import { toDecimal, toDecimalString } from '../../utils/decimal';
import { isOptionalItem } from '../positions/positionKinds';
import { clonePositions } from '../positions/positionTree';
import { buildDocument } from './documentBuilders';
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

/**
 * Builds an unlinked draft of the same type. Prices are kept; time entry references are dropped.
 *
 * @param {Document} source With positions.
 */
export const buildCopy = (source, { date }) =>
  buildDocument({
    ...pickInheritedFields(source),
    type: source.type,
    date,
    introText: source.introText,
    closingText: source.closingText,
    positions: clonePositions(
      source.positions.map(({ timeEntryIds, ...position }) => position),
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

/**
 * Builds a draft of `type` linked to `source`. Optional items in
 * `acceptedItemIds` become regular items and raise a fixed price; the others
 * are dropped. Intro and closing text belong to the source's type and are dropped too.
 *
 * @param {Document} source A final document with positions.
 */
export const buildConversion = (
  source,
  { type, date, acceptedItemIds = [] },
) => {
  const acceptedItems = source.positions
    .filter(
      position =>
        isOptionalItem(position) && acceptedItemIds.includes(position.id),
    )
    .map(item => ({ ...item, isOptional: false }));
  return buildDocument({
    ...pickInheritedFields(source),
    type,
    date,
    sourceDocId: source.id,
    orderId: source.type === 'order' ? source.id : source.orderId,
    serviceStartDate: source.serviceStartDate,
    serviceEndDate: source.serviceEndDate,
    fixedPrice: raiseFixedPrice(source, acceptedItems),
    positions: clonePositions([
      ...source.positions.filter(position => !isOptionalItem(position)),
      ...acceptedItems,
    ]),
  });
};
