import { ListRow } from '../../../components/cards';
import { Checkbox } from '../../../components/common';
import { useFormat } from '../../../context/FormatContext';
import { joinDetails } from '../../../utils/text';

export const MaterialRow = ({ row, onPress, onToggle }) => {
  const { formatQuantity } = useFormat();
  const { text, productNumber, qty, unit } = row.purchaseItem;
  return (
    <ListRow
      title={text}
      subtitle={joinDetails([
        productNumber,
        `${formatQuantity(row.neededQty, row.neededUnit)} needed`,
      ])}
      amount={formatQuantity(qty, unit)}
      amountColor={row.isSelected ? 'brand' : 'textSecondary'}
      accessibilityHint="Chooses the supplier"
      onPress={onPress}
      trailing={
        <Checkbox label={text} checked={row.isSelected} onChange={onToggle} />
      }
    />
  );
};
