import { useDispatch } from 'react-redux';
import { useDialog } from '../../context/DialogContext';
import { useFormat } from '../../context/FormatContext';
import { compareWithCurrentPrices } from '../../features/positions/itemPricing';
import { sumLineNets } from '../../features/positions/lineNet';
import { loadPricingContext } from '../../features/positions/positionsThunks';
import { formatCount } from '../../utils/text';

/**
 * Returns a function that offers today's prices for `contactId` if any differ from those in
 * `positions`. It resolves to the result of `compareWithCurrentPrices` and `isDeclined`.
 */
export const useCurrentPricesPrompt = () => {
  const dispatch = useDispatch();
  const { confirm } = useDialog();
  const { formatMoney } = useFormat();

  return async (positions, contactId) => {
    const comparison = compareWithCurrentPrices(
      positions,
      await dispatch(loadPricingContext(contactId)),
    );
    const { current, changedCount } = comparison;
    const isDeclined =
      changedCount > 0 &&
      !(await confirm({
        title: 'Use current prices?',
        message: `${formatCount(changedCount, 'line has', 'lines have')} another price for this contact today. The lines would come to ${formatMoney(sumLineNets(current))} instead of ${formatMoney(sumLineNets(positions))}, excl. VAT.`,
        confirmLabel: 'Use current prices',
        cancelLabel: 'Keep old prices',
      }));
    return { ...comparison, isDeclined };
  };
};
