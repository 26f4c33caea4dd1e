import { HeroFigure } from '../../../components/cards';
import { ProgressBar } from '../../../components/common';
import { useFormat } from '../../../context/FormatContext';
import { acceptsPayments } from '../../../features/documents/balance';
import { calculateInvoicedTotal } from '../../../features/documents/deductions';
import {
  formatDaysLate,
  getStatusBadge,
} from '../../../features/documents/documentStatus';
import {
  DOCUMENT_TYPES,
  getDueDateWording,
} from '../../../features/documents/documentTypes';
import { splitBalance } from '../../../features/payments/paymentRules';
import { useToday } from '../../../hooks/useToday';
import { toDecimal } from '../../../utils/decimal';
import { formatCount, joinDetails } from '../../../utils/text';

const describeKeyFigure = (document, today, format) => {
  const { type, dueDate, grossTotal } = document;
  const { formatMoney, formatShortDate } = format;
  const balance = toDecimal(document.balance);
  const wording = getDueDateWording(type);
  const dueText =
    dueDate && wording && `${wording.prefix} ${formatShortDate(dueDate)}`;

  if (balance.gt(0) && splitBalance(document).principal.eq(0)) {
    return { label: 'Fees still to pay', value: formatMoney(balance) };
  }
  if (balance.gt(0)) {
    const timing = formatDaysLate(document, today) ?? dueText;
    return {
      label: joinDetails(['Still to pay', timing]),
      value: formatMoney(balance),
    };
  }
  if (balance.lt(0)) {
    return { label: 'Customer’s credit', value: formatMoney(balance.abs()) };
  }
  if (type === 'reminder') {
    const feeText =
      Number(grossTotal) > 0 ? `${formatMoney(grossTotal)} fee` : 'No fee';
    return {
      label: joinDetails([feeText, dueText]),
      value: `Reminder ${document.dunningLevel}`,
    };
  }
  if (!DOCUMENT_TYPES[type].priceSide) {
    return {
      label: format.formatDate(document.date),
      value: formatCount(document.itemCount, 'line'),
    };
  }
  return {
    label: joinDetails([
      type === 'creditNote' ? 'Total credit' : 'Total',
      !acceptsPayments(document) && dueText,
    ]),
    value: formatMoney(grossTotal),
  };
};

export const DocumentHero = ({ document, documents }) => {
  const today = useToday();
  const format = useFormat();
  const { formatMoney } = format;
  const { id, type, grossTotal, creditedTotal } = document;
  const [progressTotal, progressVerb] =
    type === 'order'
      ? [calculateInvoicedTotal(id, documents), 'invoiced']
      : [document.paidTotal, 'paid'];
  const hasProgress = Number(progressTotal) > 0;

  return (
    <HeroFigure
      {...describeKeyFigure(document, today, format)}
      badge={getStatusBadge(document)}
      caption={joinDetails([
        hasProgress &&
          `${formatMoney(progressTotal)} of ${formatMoney(grossTotal)} ${progressVerb}`,
        Number(creditedTotal) > 0 && `${formatMoney(creditedTotal)} credited`,
      ])}
    >
      {hasProgress && (
        <ProgressBar
          onBrand
          label={`Share ${progressVerb}`}
          progress={Math.min(1, Number(progressTotal) / Number(grossTotal))}
        />
      )}
    </HeroFigure>
  );
};
