import { useMemo } from 'react';
import { usePricingContext } from '../../features/catalog/usePricingContext';
import { buildPurchaseContext } from '../../features/positions/itemPricing';

/** Returns the pricing context for the draft's contact and type. */
export const useLinePricing = ({ document, behavior: { priceSide } }) => {
  const context = usePricingContext(document.contactId);
  return useMemo(
    () => (priceSide === 'buy' ? buildPurchaseContext(context) : context),
    [priceSide, context],
  );
};
