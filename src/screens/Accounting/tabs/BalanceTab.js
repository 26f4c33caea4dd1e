import { Card, HeroFigure } from '../../../components/cards';
import { ChoiceChips } from '../../../components/common';
import { CalendarSheet } from '../../../components/modals/CalendarSheet';
import { useFormat } from '../../../context/FormatContext';
import { RESULT_ACCOUNT_TYPES } from '../../../features/accounting/accountRules';
import { buildYearToDate } from '../../../features/accounting/periods';
import { useRecords } from '../../../features/records/recordsHooks';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useToday } from '../../../hooks/useToday';
import { addDays, getPeriodStart } from '../../../utils/dates';
import { useOpenEntries } from '../accountingNavigation';
import { OpeningBalancesHint } from '../components/OpeningBalancesHint';
import { ReportBody } from '../components/ReportBody';
import {
  AccountRows,
  StatementCard,
  StatementRow,
} from '../components/StatementCard';

const OTHER_DATE = 'other';

const getPreviousYearEnd = date => addDays(getPeriodStart(date, 'year'), -1);

const DatePicker = ({ date, onChange }) => {
  const { formatDate } = useFormat();
  const today = useToday();
  const calendar = useDisclosure();
  const yearEnd = getPreviousYearEnd(today);
  const isPreset = [today, yearEnd].includes(date);

  return (
    <>
      <ChoiceChips
        label="Date"
        options={[
          { value: today, label: 'Today' },
          { value: yearEnd, label: `End of ${yearEnd.slice(0, 4)}` },
          {
            value: OTHER_DATE,
            label: isPreset ? 'Other date' : formatDate(date),
          },
        ]}
        value={isPreset ? date : OTHER_DATE}
        onChange={value =>
          value === OTHER_DATE ? calendar.open() : onChange(value)
        }
      />
      <CalendarSheet
        visible={calendar.visible}
        title="Balance sheet date"
        value={date}
        onChange={onChange}
        onClose={calendar.close}
      />
    </>
  );
};

const BalanceReport = ({ report: sheet }) => {
  const { formatMoney, formatDate } = useFormat();
  const accounts = useRecords('account');
  const openEntries = useOpenEntries({ endDate: sheet.date });
  const period = buildYearToDate(sheet.date);

  const openEquity = () =>
    openEntries('Equity', {
      accountTypes: ['equity', ...RESULT_ACCOUNT_TYPES].join(),
    });

  const renderSide = (title, type, total, rows) => {
    const hasTaxAccounts = accounts.some(
      account =>
        account.type === 'tax' &&
        rows.some(row => row.accountId === account.id),
    );
    const accountTypes = hasTaxAccounts ? `${type},tax` : type;
    return (
      <StatementCard
        title={title}
        total={total}
        onPress={() => openEntries(title, { accountTypes })}
      >
        <AccountRows rows={rows} period={period} />
      </StatementCard>
    );
  };

  const renderResult = (label, amount, dates) =>
    Number(amount) !== 0 && (
      <StatementRow
        label={label}
        amount={amount}
        onPress={() =>
          openEntries(label, {
            accountTypes: RESULT_ACCOUNT_TYPES.join(),
            ...dates,
          })
        }
      />
    );

  return (
    <>
      <Card>
        <HeroFigure
          onBrand={false}
          label={`Equity on ${formatDate(sheet.date)}`}
          value={formatMoney(sheet.equityTotal)}
          caption="What the business owns, less what it owes"
          onPress={openEquity}
        />
      </Card>
      {renderSide('Assets', 'asset', sheet.assetTotal, sheet.assetRows)}
      {renderSide(
        'Liabilities',
        'liability',
        sheet.liabilityTotal,
        sheet.liabilityRows,
      )}
      <StatementCard
        title="Equity"
        total={sheet.equityTotal}
        onPress={openEquity}
      >
        <AccountRows rows={sheet.equityRows} period={period} />
        {renderResult('Result of earlier years', sheet.retainedProfit, {
          endDate: getPreviousYearEnd(sheet.date),
        })}
        {renderResult('Result of this year', sheet.currentProfit, period)}
      </StatementCard>
    </>
  );
};

export const BalanceTab = ({ date, onDateChange }) => {
  const today = useToday();
  // Without a date, today's result is stored under a key that is still valid tomorrow.
  const request = {
    name: 'balance-sheet',
    date: date === today ? undefined : date,
  };
  return (
    <ReportBody
      request={request}
      Report={BalanceReport}
      header={<DatePicker date={date} onChange={onDateChange} />}
      footer={<OpeningBalancesHint />}
    />
  );
};
