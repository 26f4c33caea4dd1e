import { View } from 'react-native';
import { AmountRow } from '../../../components/cards';
import { CollapsibleSection } from '../../../components/common';
import { useFormat } from '../../../context/FormatContext';
import { roundQuantity, toDecimal } from '../../../utils/decimal';
import { formatCount } from '../../../utils/text';

/** Lists how much of each component the whole quantity of `item` takes. */
export const BundleContents = ({ item: { components, qty } }) => {
  const { formatQuantity } = useFormat();
  return (
    <CollapsibleSection
      title="In this bundle"
      summary={formatCount(components.length, 'item')}
    >
      <View>
        {components.map(({ productId, name, qtyPerUnit, unit }) => (
          <AmountRow
            key={productId}
            label={name}
            amount={formatQuantity(
              roundQuantity(toDecimal(qtyPerUnit).times(qty)),
              unit,
            )}
          />
        ))}
      </View>
    </CollapsibleSection>
  );
};
