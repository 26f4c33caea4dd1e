import { useFormat } from '../../context/FormatContext';
import { calculateMargin } from '../../features/catalog/pricing';
import { toDecimal } from '../../utils/decimal';
import { Text } from '../common';

/** States `cost` and what remains of `net` after it. */
export const MarginText = ({ net, cost, variant = 'caption' }) => {
  const { formatMoney, formatPercent } = useFormat();
  if (toDecimal(cost).eq(0)) {
    return (
      <Text variant={variant} color="warning">
        No cost entered
      </Text>
    );
  }
  const { amount, percent } = calculateMargin({
    unitPrice: net,
    unitCost: cost,
  });
  const share = percent === undefined ? '' : ` (${formatPercent(percent)})`;
  return (
    <Text
      variant={variant}
      color={toDecimal(amount).lt(0) ? 'danger' : 'success'}
    >
      {`Cost ${formatMoney(cost)} · Margin ${formatMoney(amount)}${share}`}
    </Text>
  );
};
