import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Card, CardList, HeroFigure, ListRow } from '../../../components/cards';
import { EmptyState } from '../../../components/common';
import { SettlementMenu } from '../../../components/payments/SettlementMenu';
import { getSettlementRowProps } from '../../../components/payments/settlementRowProps';
import { useFormat } from '../../../context/FormatContext';
import { groupDocumentsByDate } from '../../../features/documents/documentList';
import { sumActiveAmounts } from '../../../features/payments/paymentRules';
import { selectReceivedPayments } from '../../../features/payments/paymentsSelectors';
import {
  useRecord,
  useSyncState,
} from '../../../features/records/recordsHooks';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useToday } from '../../../hooks/useToday';
import { addDays, getPeriodEnd, getPeriodStart } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { RejectedCommands } from './RejectedCommands';
import { useOpenDocumentAction } from './useOpenDocumentAction';

const sumMonth = (payments, dateInMonth) => {
  const startDate = getPeriodStart(dateInMonth, 'month');
  const endDate = getPeriodEnd(dateInMonth, 'month');
  return sumActiveAmounts(
    payments.filter(({ date }) => date >= startDate && date <= endDate),
  );
};

const MonthSummary = ({ payments }) => {
  const today = useToday();
  const { formatMoney } = useFormat();
  const previousMonthEnd = addDays(getPeriodStart(today, 'month'), -1);
  return (
    <Card>
      <HeroFigure
        onBrand={false}
        label="Received this month"
        value={formatMoney(sumMonth(payments, today))}
        caption={`Last month ${formatMoney(sumMonth(payments, previousMonthEnd))}`}
      />
    </Card>
  );
};

const ReceivedRow = ({ payment, onPress }) => {
  const format = useFormat();
  const document = useRecord('document', payment.documentId);
  const contact = useRecord('contact', document?.contactId);
  const syncState = useSyncState(payment.id);
  const rowProps = getSettlementRowProps(payment, format);
  return (
    <ListRow
      {...rowProps}
      title={contact?.name ?? rowProps.title}
      subtitle={joinDetails([
        document?.number,
        format.formatShortDate(payment.date),
      ])}
      syncState={syncState}
      onPress={onPress}
    />
  );
};

export const ReceivedTab = ({ query, listProps }) => {
  const navigation = useNavigation();
  const today = useToday();
  const { formatMonth } = useFormat();
  const payments = useFocusedSelector(state =>
    selectReceivedPayments(state, query),
  );
  const sections = useMemo(
    () => groupDocumentsByDate(payments, { today, formatMonth }),
    [payments, today, formatMonth],
  );
  const [selectedId, setSelectedId] = useState(null);
  const selectedPayment = useRecord('payment', selectedId);
  const openDocument = useOpenDocumentAction(selectedPayment?.documentId);

  return (
    <>
      <CardList
        sections={sections}
        renderItem={payment => (
          <ReceivedRow
            payment={payment}
            onPress={() => setSelectedId(payment.id)}
          />
        )}
        header={
          <>
            <RejectedCommands />
            {payments.length > 0 && <MonthSummary payments={payments} />}
          </>
        }
        empty={
          <EmptyState
            illustration="payments"
            title="No payments yet"
            message="When money arrives, record it on its invoice."
            actionLabel="See open items"
            onAction={() => navigation.setParams({ tab: 'open' })}
          />
        }
        {...listProps}
      />
      {selectedPayment && (
        <SettlementMenu
          settlement={selectedPayment}
          actions={[openDocument]}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
};
