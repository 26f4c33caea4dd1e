import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { ListCard, ListRow } from '../../components/cards';
import { SectionHeader, Text } from '../../components/common';
import { MissingRecordScreen } from '../../components/common/MissingRecordScreen';
import {
  FormDateField,
  FormMoneyField,
  FormScreen,
} from '../../components/forms';
import { RejectionNotice } from '../../components/sync/RejectionNotice';
import { useFormat } from '../../context/FormatContext';
import { useToast } from '../../context/ToastContext';
import {
  useAccounts,
  useFirstOpenDate,
  useOpeningEntry,
} from '../../features/accounting/accountingHooks';
import { formatAccount } from '../../features/accounting/accountRules';
import { getLineAmount } from '../../features/accounting/journalRules';
import {
  listOpeningAccounts,
  toOpeningAmounts,
  toOpeningLines,
} from '../../features/accounting/openingBalances';
import {
  useIsCollectionLoading,
  useRecords,
} from '../../features/records/recordsHooks';
import { saveRecord } from '../../features/records/recordsThunks';
import { getPeriodStart, getToday, isValidDate } from '../../utils/dates';
import { sumDecimals } from '../../utils/decimal';
import { createId } from '../../utils/ids';

const TITLE = 'Opening balances';

const OpenItemLinks = () => {
  const navigation = useNavigation();
  const date = useWatch({ name: 'date' });
  return (
    <ListCard>
      <ListRow
        icon="request-quote"
        title="Add an unpaid invoice"
        subtitle="One that a customer still owed you"
        chevron
        onPress={() => navigation.push('OpeningReceivable')}
      />
      <ListRow
        icon="receipt-long"
        title="Add an unpaid bill"
        subtitle="One that you still owed a supplier"
        chevron
        onPress={() =>
          navigation.push('BillEdit', {
            isOpeningBalance: true,
            date: isValidDate(date) ? date : undefined,
          })
        }
      />
    </ListCard>
  );
};

const AmountFields = ({ title, accounts }) => (
  <>
    <SectionHeader title={title} />
    {accounts.map(account => (
      <FormMoneyField
        key={account.id}
        name={`amounts.${account.id}`}
        label={formatAccount(account)}
        allowNegative
      />
    ))}
  </>
);

const OpeningBalancesForm = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const { showToast } = useToast();
  const firstOpenDate = useFirstOpenDate();
  const entry = useOpeningEntry();
  const storedLines = entry?.lines ?? [];
  const accounts = listOpeningAccounts(
    useAccounts(),
    useRecords('accountAssignment'),
    storedLines,
  );
  const form = useForm({
    defaultValues: {
      date: entry?.date ?? firstOpenDate ?? getPeriodStart(getToday(), 'year'),
      amounts: toOpeningAmounts(accounts, storedLines),
    },
  });
  const lines = toOpeningLines(
    accounts,
    useWatch({ control: form.control, name: 'amounts' }),
  );

  const saveBalances = async ({ date }) => {
    await dispatch(
      saveRecord({
        entityType: 'manualEntry',
        id: entry?.id ?? createId(),
        changes: { date, description: TITLE, isOpeningBalance: true, lines },
      }),
    );
    showToast('Opening balances saved');
    navigation.goBack();
  };

  return (
    <FormScreen
      form={form}
      title={TITLE}
      caption="Booked as equity"
      figure={formatMoney(sumDecimals(lines.map(getLineAmount)))}
      onSubmit={saveBalances}
    >
      {entry && <RejectionNotice recordId={entry.id} />}
      <Text color="textSecondary">
        Enter what the business owned and owed on the day your books in Corbel
        start. Leave out what doesn’t apply.
      </Text>
      <FormDateField
        name="date"
        label="Books start on"
        required="Enter a date."
        minDate={firstOpenDate}
      />
      <AmountFields
        title="What you owned"
        accounts={accounts.filter(({ type }) => type === 'asset')}
      />
      <AmountFields
        title="What you owed"
        accounts={accounts.filter(({ type }) => type !== 'asset')}
      />
      <SectionHeader title="Still unpaid on that day" />
      <OpenItemLinks />
    </FormScreen>
  );
};

export const OpeningBalancesScreen = () => {
  const isLoading = [
    useIsCollectionLoading('account'),
    useIsCollectionLoading('accountAssignment'),
    useIsCollectionLoading('manualEntry'),
  ].includes(true);
  return isLoading ? (
    <MissingRecordScreen title={TITLE} isLoading />
  ) : (
    <OpeningBalancesForm />
  );
};
