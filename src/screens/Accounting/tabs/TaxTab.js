import { Card, HeroFigure } from '../../../components/cards';
import { useFormat } from '../../../context/FormatContext';
import { pickPeriod } from '../../../features/accounting/periods';
import { toDecimal } from '../../../utils/decimal';
import { useOpenEntries } from '../accountingNavigation';
import { EmptyReport } from '../components/EmptyReport';
import { PeriodPicker } from '../components/PeriodPicker';
import { ReportBody } from '../components/ReportBody';
import { StatementCard, StatementRow } from '../components/StatementCard';

const CATEGORY_LABELS = {
  sales: rate => `Sales ${rate}`,
  reverseChargeSales: () => 'Sales, reverse charge',
  exemptSales: () => 'Sales without VAT',
  purchases: rate => `Purchases ${rate}`,
  reverseChargePurchases: rate => `Purchases ${rate}, reverse charge`,
};

// The VAT of a reverse-charge purchase is both owed and deducted.
const SECTIONS = [
  {
    title: 'Output VAT',
    field: 'outputVat',
    categories: [
      'sales',
      'reverseChargeSales',
      'exemptSales',
      'reverseChargePurchases',
    ],
  },
  {
    title: 'Input VAT',
    field: 'inputVat',
    categories: ['purchases', 'reverseChargePurchases'],
  },
];

const TaxReport = ({ report: summary }) => {
  const { formatMoney, formatPercent } = useFormat();
  const openEntries = useOpenEntries(pickPeriod(summary));
  const payable = toDecimal(summary.vatPayable);
  const hasManualEntries = Number(summary.manualTotal) !== 0;

  const openAllVat = () =>
    openEntries('VAT', { taxCategories: Object.keys(CATEGORY_LABELS).join() });

  const renderRow = (row, field) => {
    const label = CATEGORY_LABELS[row.category](formatPercent(row.vatRate));
    const filter = { taxCategories: row.category, vatRate: row.vatRate };
    return (
      <StatementRow
        key={label}
        label={label}
        caption={`on ${formatMoney(row.net)} net`}
        amount={row[field]}
        onPress={() => openEntries(label, filter)}
      />
    );
  };

  if (summary.rows.length === 0 && !hasManualEntries) {
    return (
      <EmptyReport
        title="No VAT in this period"
        message="The VAT of your invoices and bills adds up here, ready for your return."
      />
    );
  }
  return (
    <>
      <Card>
        <HeroFigure
          onBrand={false}
          label={payable.lt(0) ? 'VAT to reclaim' : 'VAT to pay'}
          value={formatMoney(payable.abs())}
          caption="Output VAT less input VAT, by invoice date"
          onPress={openAllVat}
        />
      </Card>
      {SECTIONS.map(({ title, field, categories }) => (
        <StatementCard
          key={field}
          title={title}
          total={summary[field]}
          onPress={() =>
            openEntries(title, { taxCategories: categories.join() })
          }
        >
          {summary.rows
            .filter(row => categories.includes(row.category))
            .map(row => renderRow(row, field))}
        </StatementCard>
      ))}
      {hasManualEntries && (
        <StatementCard
          title="Change in tax accounts"
          total={summary.taxAccountTotal}
          onPress={() => openEntries('Tax accounts', { accountTypes: 'tax' })}
        >
          <StatementRow
            label="VAT of this period"
            amount={payable}
            onPress={openAllVat}
          />
          <StatementRow
            label="Payments and manual entries"
            amount={summary.manualTotal}
            onPress={() =>
              openEntries('Payments and manual entries', {
                accountTypes: 'tax',
                isManual: true,
              })
            }
          />
        </StatementCard>
      )}
    </>
  );
};

export const TaxTab = ({ period, onPeriodChange }) => (
  <ReportBody
    request={{ name: 'tax-summary', ...period }}
    Report={TaxReport}
    header={<PeriodPicker period={period} onChange={onPeriodChange} />}
  />
);
