import { useFormat } from '../../context/FormatContext';
import { getTaxTreatmentLabel } from '../../features/company/taxTreatments';
import { sumBreakdown } from '../../features/documents/vatBreakdown';
import { isBillable } from '../../features/positions/positionKinds';
import { toDecimal } from '../../utils/decimal';
import { formatCount, joinDetails } from '../../utils/text';
import { AmountRow } from '../cards';

const DeductionRows = ({ document }) => {
  const { formatMoney } = useFormat();
  return (
    <>
      {document.deductions.map(({ documentId, number, vatBreakdown }) => (
        <AmountRow
          key={documentId}
          label={number ? `Less ${number}` : 'Less one with a pending number'}
          amount={formatMoney(
            toDecimal(sumBreakdown(vatBreakdown).grossTotal).neg(),
          )}
        />
      ))}
      <AmountRow
        strong
        label={document.type === 'creditNote' ? 'Total credit' : 'Amount due'}
        amount={formatMoney(document.grossTotal)}
      />
    </>
  );
};

/** `positions` is undefined while they load. */
export const TotalsRows = ({ document, positions }) => {
  const { formatMoney, formatPercent } = useFormat();
  const { adjustmentNet, taxTreatment, vatBreakdown } = document;
  const { netTotal, grossTotal } = sumBreakdown(vatBreakdown);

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
        label={joinDetails([
          'Net',
          positions && formatCount(positions.filter(isBillable).length, 'line'),
        ])}
        amount={formatMoney(netTotal)}
      />
      {vatBreakdown.map(({ vatRate, vat }) => (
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
      <AmountRow strong label="Total" amount={formatMoney(grossTotal)} />
      {document.deductions.length > 0 && <DeductionRows document={document} />}
    </>
  );
};
