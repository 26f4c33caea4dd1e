import { HeroFigure } from '../../../components/cards';
import { ProgressBar, Text } from '../../../components/common';
import { useFormat } from '../../../context/FormatContext';
import { acceptsPayments } from '../../../features/documents/balance';
import {
  formatDaysLate,
  getStatusBadge,
} from '../../../features/documents/documentStatus';
import { getDueDateWording } from '../../../features/documents/documentTypes';
import { useToday } from '../../../hooks/useToday';
import { toDecimal } from '../../../utils/decimal';
import { joinDetails } from '../../../utils/text';

const describeKeyFigure = (document, { today, formatShortDate }) => {
  const { type, dueDate, grossTotal } = document;
  const balance = toDecimal(document.balance);
  const wording = getDueDateWording(type);
  const dueText =
    dueDate && wording && `${wording.prefix} ${formatShortDate(dueDate)}`;

  if (balance.gt(0)) {
    const timing = formatDaysLate(document, today) ?? dueText;
    return { label: joinDetails(['Still to pay', timing]), amount: balance };
  }
  if (balance.lt(0)) {
    return { label: 'Customer’s credit', amount: balance.abs() };
  }
  return {
    label: joinDetails(['Total', !acceptsPayments(document) && dueText]),
    amount: grossTotal,
  };
};

export const DocumentHero = ({ document }) => {
  const today = useToday();
  const { formatMoney, formatShortDate } = useFormat();
  const { label, amount } = describeKeyFigure(document, {
    today,
    formatShortDate,
  });
  const { paidTotal, grossTotal } = document;

  return (
    <HeroFigure
      label={label}
      value={formatMoney(amount)}
      badge={getStatusBadge(document)}
    >
      {Number(paidTotal) > 0 && (
        <>
          <ProgressBar
            onBrand
            label="Share paid"
            progress={Math.min(1, Number(paidTotal) / Number(grossTotal))}
          />
          <Text variant="caption" color="onBrandMuted">
            {`${formatMoney(paidTotal)} of ${formatMoney(grossTotal)} paid`}
          </Text>
        </>
      )}
    </HeroFigure>
  );
};
