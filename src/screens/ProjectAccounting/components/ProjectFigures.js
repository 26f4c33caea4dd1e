import { AmountRow, Card } from '../../../components/cards';
import { BarChart } from '../../../components/charts';
import { Divider, Stack } from '../../../components/common';
import { useFormat } from '../../../context/FormatContext';
import { formatHours } from '../../../features/time/timeEntryRules';

export const ProjectFigures = ({ report }) => {
  const { formatMoney } = useFormat();
  const { quotedTotal, invoicedTotal, costTotal, margin } = report;
  return (
    <Card>
      <Stack gap="xs">
        <BarChart
          label="Quoted, invoiced, costs and margin"
          categories={['Quoted', 'Invoiced', 'Costs', 'Margin']}
          series={[
            {
              label: 'Excl. VAT',
              values: [quotedTotal, invoicedTotal, costTotal, margin],
            },
          ]}
        />
        <AmountRow label="Quoted" amount={formatMoney(quotedTotal)} />
        <AmountRow label="Invoiced" amount={formatMoney(invoicedTotal)} />
        <AmountRow label="Costs" amount={formatMoney(costTotal)} />
        <AmountRow label="Hours" amount={formatHours(report.minutes)} />
        <Divider />
        <AmountRow
          label="Paid, incl. VAT"
          amount={formatMoney(report.paidTotal)}
        />
        <AmountRow
          label="Still to pay, incl. VAT"
          amount={formatMoney(report.balance)}
        />
      </Stack>
    </Card>
  );
};
