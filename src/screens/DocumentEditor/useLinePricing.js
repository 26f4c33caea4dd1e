import { useMemo } from 'react';
import { usePricingContext } from '../../features/catalog/usePricingContext';
import { buildPurchaseContext } from '../../features/positions/itemPricing';

/** Returns the pricing context for the draft's contact and type. */
export const useLinePricing = ({ document, hasPurchaseLines }) => {
  const context = usePricingContext(document.contactId);
  return useMemo(
    () => (hasPurchaseLines ? buildPurchaseContext(context) : context),
    [hasPurchaseLines, context],
  );
};
