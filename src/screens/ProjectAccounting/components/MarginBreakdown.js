import { View } from 'react-native';
import { AmountRow, Card } from '../../../components/cards';
import {
  Divider,
  SectionHeader,
  Stack,
  Text,
} from '../../../components/common';
import { useFormat } from '../../../context/FormatContext';
import { formatHours } from '../../../features/time/timeEntryRules';
import { toDecimal } from '../../../utils/decimal';

const HOURLY_COST_SOURCES = {
  positions: 'the average cost on this job’s labor lines',
  catalog: 'the average labor cost in your catalog',
};

const describeLabor = (
  { minutes, hourlyCost, hourlyCostSource },
  formatMoney,
) => {
  if (minutes === 0) {
    return 'No hours recorded';
  }
  return hourlyCostSource === 'none'
    ? `${formatHours(minutes)} with no hourly cost`
    : `${formatHours(minutes)} × ${formatMoney(hourlyCost)}, ${HOURLY_COST_SOURCES[hourlyCostSource]}`;
};

const describeMaterial = ({ materialCost, materialBillTotal }, formatMoney) =>
  Number(materialBillTotal) === 0
    ? 'The material on your lines, at purchase prices'
    : `${formatMoney(materialCost)} on your lines, less what the bills cover`;

const ExplainedAmount = ({ explanation, ...rowProps }) => (
  <View>
    <AmountRow {...rowProps} />
    <Text variant="caption" color="textSecondary">
      {explanation}
    </Text>
  </View>
);

export const MarginBreakdown = ({ report }) => {
  const { formatMoney } = useFormat();
  const formatCost = cost => formatMoney(toDecimal(0).minus(cost));

  return (
    <>
      <SectionHeader title="How the margin is made up" />
      <Card>
        <Stack gap="sm">
          <ExplainedAmount
            label="Invoiced"
            amount={formatMoney(report.invoicedTotal)}
            explanation="Invoices less credit notes, excl. VAT"
          />
          {Number(report.writtenOffTotal) !== 0 && (
            <ExplainedAmount
              label="Written off"
              amount={formatCost(report.writtenOffTotal)}
              explanation="Cash discounts and bad debts"
            />
          )}
          <ExplainedAmount
            label="Labor"
            amount={formatCost(report.laborCost)}
            explanation={describeLabor(report, formatMoney)}
          />
          <AmountRow
            label="Supplier bills for material"
            amount={formatCost(report.materialBillTotal)}
          />
          <ExplainedAmount
            label="Material without a bill"
            amount={formatCost(report.stockMaterialCost)}
            explanation={describeMaterial(report, formatMoney)}
          />
          <AmountRow
            label="Other supplier bills"
            amount={formatCost(report.otherBillTotal)}
          />
          <Divider />
          <AmountRow
            strong
            label="Margin"
            amount={formatMoney(report.margin)}
            color={Number(report.margin) < 0 ? 'danger' : 'success'}
          />
        </Stack>
      </Card>
    </>
  );
};
