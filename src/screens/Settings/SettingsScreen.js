import { useSelector } from 'react-redux';
import { ListCard, ListRow } from '../../components/cards';
import { Screen, SectionHeader, TopBar } from '../../components/common';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { RejectionNotice } from '../../components/sync/RejectionNotice';
import { SyncStatusButton } from '../../components/sync/SyncStatusButton';
import { selectSessionEmail } from '../../features/auth/authSelectors';
import { useSignOut } from '../../features/auth/useSignOut';
import { useCompany } from '../../features/company/companyHooks';
import { CompanySectionRow } from './components/CompanySectionRow';
import { IgnoredOpeningRow } from './components/IgnoredOpeningRow';

export const SettingsScreen = ({ navigation }) => {
  const company = useCompany();
  const email = useSelector(selectSessionEmail);
  const confirmSignOut = useSignOut();

  return (
    <Screen
      topBar={<TopBar large title="Settings" actions={<SyncStatusButton />} />}
      banner={<OfflineBanner />}
    >
      <RejectionNotice recordId={company.id} />

      <SectionHeader title="Company" subtle />
      <ListCard>
        <CompanySectionRow section="business" />
        <CompanySectionRow section="address" />
        <CompanySectionRow section="bank" />
      </ListCard>

      <SectionHeader title="Documents" subtle />
      <ListCard>
        <ListRow
          icon="tag"
          title="Document numbers"
          subtitle="Prefix and next number of each type"
          chevron
          onPress={() => navigation.navigate('NumberRanges')}
        />
        <CompanySectionRow section="documents" />
        <CompanySectionRow section="units" />
        <IgnoredOpeningRow />
        <ListRow
          icon="design-services"
          title="Templates"
          subtitle="Layout of documents and reports"
          chevron
          onPress={() => navigation.navigate('Templates')}
        />
      </ListCard>

      <SectionHeader title="Bookkeeping" subtle />
      <ListCard>
        <CompanySectionRow section="tax" />
        <CompanySectionRow section="dunning" />
        <CompanySectionRow section="accounts" />
        <ListRow
          icon="list-alt"
          title="Accounts"
          subtitle="Add, rename and renumber"
          chevron
          onPress={() => navigation.navigate('Accounting', { tab: 'accounts' })}
        />
        <ListRow
          icon="alt-route"
          title="Account assignment"
          subtitle="Where each kind of amount is booked"
          chevron
          onPress={() => navigation.navigate('AccountAssignments')}
        />
        <ListRow
          icon="start"
          title="Opening balances"
          subtitle="What you owned and owed at the start"
          chevron
          onPress={() => navigation.navigate('OpeningBalances')}
        />
        <CompanySectionRow section="lockDate" />
      </ListCard>

      <SectionHeader title="Your data" subtle />
      <ListCard>
        <ListRow
          icon="import-export"
          title="Import and export"
          subtitle="Contacts, catalog and documents"
          chevron
          onPress={() => navigation.navigate('ImportExport')}
        />
        <ListRow
          icon="hub"
          title="Integrations"
          subtitle="DATEV, other systems and API keys"
          chevron
          onPress={() => navigation.navigate('Integrations')}
        />
      </ListCard>

      <SectionHeader title="Account" subtle />
      <ListCard>
        <ListRow
          icon="devices"
          title="Signed-in devices"
          subtitle="Where your account is in use"
          chevron
          onPress={() => navigation.navigate('Devices')}
        />
        <ListRow
          icon="logout"
          tone="danger"
          title="Sign out"
          subtitle={email}
          onPress={confirmSignOut}
        />
      </ListCard>
    </Screen>
  );
};
