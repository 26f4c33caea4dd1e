import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import {
  EmptyState,
  Notice,
  Screen,
  Text,
  TopBar,
} from '../../components/common';
import { FormIntegerField, FormScreen } from '../../components/forms';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { shareDatevBatch } from '../../features/accounting/accountingThunks';
import {
  isDatevCurrency,
  supportsDatev,
} from '../../features/accounting/datevRules';
import {
  buildPeriod,
  getPreviousPeriod,
} from '../../features/accounting/periods';
import { useCompany } from '../../features/company/companyHooks';
import { getToday } from '../../utils/dates';
import { PeriodPicker } from './components/PeriodPicker';

const TITLE = 'DATEV export';

const ExportForm = ({ company, onOpenSettings }) => {
  const dispatch = useDispatch();
  const [period, setPeriod] = useState(() =>
    getPreviousPeriod(buildPeriod('month', getToday())),
  );
  const { datevAdviserNumber, datevClientNumber, lockDate } = company;
  const form = useForm({
    defaultValues: { datevAdviserNumber, datevClientNumber },
  });

  return (
    <FormScreen
      form={form}
      title={TITLE}
      banner={<OfflineBanner />}
      submitLabel="Share DATEV file"
      onSubmit={numbers => dispatch(shareDatevBatch(period, numbers))}
    >
      <Text color="textSecondary">
        Every journal entry of a period, as a posting batch that your tax
        adviser imports into DATEV.
      </Text>
      <PeriodPicker period={period} onChange={setPeriod} />
      <FormIntegerField
        name="datevAdviserNumber"
        label="Adviser number (Beraternummer)"
        min={1001}
        max={9999999}
        required="Enter the adviser number."
      />
      <FormIntegerField
        name="datevClientNumber"
        label="Client number (Mandantennummer)"
        hint="Your tax adviser gives you both numbers."
        min={1}
        max={99999}
        required="Enter your client number."
      />
      {(!lockDate || lockDate < period.endDate) && (
        <Notice
          icon="lock-open"
          message="This period is still open. Lock it when you hand it over, so that nothing is added later."
          actionLabel="Lock date"
          onAction={() => onOpenSettings('lockDate')}
        />
      )}
    </FormScreen>
  );
};

export const DatevExportScreen = ({ navigation }) => {
  const company = useCompany();
  const openSettings = section =>
    navigation.push('CompanySettings', { section });

  if (supportsDatev(company)) {
    return <ExportForm company={company} onOpenSettings={openSettings} />;
  }
  return (
    <Screen topBar={<TopBar title={TITLE} />}>
      {isDatevCurrency(company.currency) ? (
        <EmptyState
          illustration="ledger"
          title="DATEV needs a German chart"
          message="Ask your tax adviser whether they use SKR 03 or SKR 04. Your entries stay as they are when you switch."
          actionLabel="Choose chart of accounts"
          onAction={() => openSettings('accounts')}
        />
      ) : (
        <EmptyState
          illustration="ledger"
          title="DATEV needs books in euros"
          message="Share the journal with your accountant as CSV instead."
          actionLabel="Open journal"
          onAction={() => navigation.replace('Accounting', { tab: 'journal' })}
        />
      )}
    </Screen>
  );
};
