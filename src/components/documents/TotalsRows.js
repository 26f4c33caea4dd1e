import { useFormat } from '../../context/FormatContext';
import { getTaxTreatmentLabel } from '../../features/company/taxTreatments';
import { toDecimal } from '../../utils/decimal';
import { formatCount, joinDetails } from '../../utils/text';
import { AmountRow } from '../cards';

export const TotalsRows = ({ document }) => {
  const { formatMoney, formatPercent } = useFormat();
  const { netTotal, adjustmentNet, taxTreatment } = document;

  return (
    <>
      {!toDecimal(adjustmentNet).eq(0) && (
        <>
          <AmountRow
            label="Sum of lines"
            amount={formatMoney(toDecimal(netTotal).minus(adjustmentNet))}
          />
          <AmountRow
            label="Fixed price adjustment"
            amount={formatMoney(adjustmentNet)}
          />
        </>
      )}
      <AmountRow
        label={joinDetails(['Net', formatCount(document.itemCount, 'line')])}
        amount={formatMoney(netTotal)}
      />
      {document.vatBreakdown.map(({ vatRate, vat }) => (
        <AmountRow
          key={vatRate}
          label={
            taxTreatment === 'standard'
              ? `VAT ${formatPercent(vatRate)}`
              : getTaxTreatmentLabel(taxTreatment)
          }
          amount={formatMoney(vat)}
        />
      ))}
      <AmountRow
        strong
        label="Total"
        amount={formatMoney(document.grossTotal)}
      />
    </>
  );
};
