import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../../components/cards';
import { Button } from '../../../components/common';
import { Sheet } from '../../../components/modals';
import { useFormat } from '../../../context/FormatContext';
import { formatAccount } from '../../../features/accounting/accountRules';
import { getLineAmount } from '../../../features/accounting/journalRules';
import { buildPeriod } from '../../../features/accounting/periods';
import { getTypeNoun } from '../../../features/documents/documentTypes';
import { useRecord } from '../../../features/records/recordsHooks';
import { joinDetails } from '../../../utils/text';
import { getManualEntryRoute } from '../accountingNavigation';

/** Returns the link to the record that `entry` was posted from, unless that was removed. */
const useSourceLink = ({ documentId, billId, manualEntryId }) => {
  const document = useRecord('document', documentId);
  const bill = useRecord('bill', billId);
  const manualEntry = useRecord('manualEntry', manualEntryId);

  if (document) {
    return {
      title: `Open ${getTypeNoun(document.type)} ${document.number}`,
      route: ['Document', { documentId }],
    };
  }
  if (bill) {
    return { title: 'Open bill', route: ['Bill', { billId }] };
  }
  return (
    manualEntry && {
      title: 'Correct entry',
      route: getManualEntryRoute(manualEntry),
    }
  );
};

const LineRow = ({ line, onPress }) => {
  const { formatMoney, formatPercent } = useFormat();
  const account = useRecord('account', line.accountId);
  const amount = getLineAmount(line);
  return (
    <ListRow
      dense
      chevron
      title={formatAccount(account)}
      subtitle={joinDetails([
        amount.gt(0) ? 'Debit' : 'Credit',
        line.vatRate && `VAT ${formatPercent(line.vatRate)}`,
      ])}
      amount={formatMoney(amount.abs())}
      onPress={onPress}
    />
  );
};

/** Links a journal entry to the ledgers of its accounts and to its source. */
export const EntrySheet = ({ entry, onClose }) => {
  const navigation = useNavigation();
  const { formatDate, formatDateTime } = useFormat();
  const sourceLink = useSourceLink(entry);
  const period = buildPeriod('year', entry.date);

  const openRoute = route => {
    onClose();
    navigation.push(...route);
  };

  return (
    <Sheet
      title={entry.description}
      subtitle={`${formatDate(entry.date)} · booked ${formatDateTime(entry.createdAt)}`}
      contentStyle={styles.content}
      footer={
        sourceLink && (
          <Button
            title={sourceLink.title}
            onPress={() => openRoute(sourceLink.route)}
          />
        )
      }
      onClose={onClose}
    >
      {entry.lines.map((line, index) => (
        <LineRow
          key={index}
          line={line}
          onPress={() =>
            openRoute(['AccountLedger', { accountId: line.accountId, period }])
          }
        />
      ))}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: 0 },
});
