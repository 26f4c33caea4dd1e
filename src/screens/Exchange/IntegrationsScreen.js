import { ListCard, ListRow } from '../../components/cards';
import { Screen, SectionHeader, TopBar } from '../../components/common';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { ApiKeySection } from './components/ApiKeySection';

export const IntegrationsScreen = ({ navigation }) => (
  <Screen topBar={<TopBar title="Integrations" />} banner={<OfflineBanner />}>
    <SectionHeader title="Files for other systems" subtle />
    <ListCard>
      <ListRow
        icon="account-balance"
        title="DATEV export"
        subtitle="Posting batch for your tax adviser"
        chevron
        onPress={() => navigation.navigate('DatevExport')}
      />
      <ListRow
        icon="import-export"
        title="CSV, JSON and archive"
        subtitle="Contacts, catalog and documents"
        chevron
        onPress={() => navigation.navigate('ImportExport')}
      />
    </ListCard>

    <ApiKeySection />
  </Screen>
);
