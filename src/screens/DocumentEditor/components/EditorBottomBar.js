import { View } from 'react-native';
import { BottomBar, Button, Text } from '../../../components/common';
import { MarginText } from '../../../components/positions/MarginText';
import { useFormat } from '../../../context/FormatContext';
import { getTaxTreatmentLabel } from '../../../features/company/taxTreatments';
import { formatCount, joinDetails } from '../../../utils/text';
import { AddButtons } from './AddButtons';

const MarginSummary = ({ costs: { net, cost, missingCostCount } }) => (
  <View accessible>
    <MarginText variant="bodyStrong" net={net} cost={cost} />
    <Text variant="caption" color="textSecondary">
      {joinDetails([
        missingCostCount > 0 &&
          `${formatCount(missingCostCount, 'line')} without a cost`,
        'Never printed',
      ])}
    </Text>
  </View>
);

const describeTotals = (
  { taxTreatment, netTotal, vatTotal, grossTotal },
  formatMoney,
) => ({
  caption:
    taxTreatment === 'standard'
      ? `Net ${formatMoney(netTotal)} +\u00a0VAT\u00a0${formatMoney(vatTotal)}`
      : getTaxTreatmentLabel(taxTreatment),
  figure: formatMoney(grossTotal),
});

export const EditorBottomBar = ({ editor }) => {
  const { formatMoney } = useFormat();
  const { document, showsPrices, costs, isLongList, openSheet } = editor;
  const summary = showsPrices
    ? describeTotals(document, formatMoney)
    : {
        caption: 'Prints without prices',
        figure: formatCount(document.itemCount, 'line'),
      };

  return (
    <BottomBar
      {...summary}
      header={
        <>
          {isLongList && <AddButtons editor={editor} size="small" />}
          {costs && <MarginSummary costs={costs} />}
        </>
      }
    >
      <Button title="Finalize" onPress={() => openSheet('finalize')} />
    </BottomBar>
  );
};
