import { ListCard, ListRow } from '../../components/cards';
import { Screen, SectionHeader, TopBar } from '../../components/common';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { isDatevCurrency } from '../../features/accounting/datevRules';
import { useCompany } from '../../features/company/companyHooks';
import { ApiKeySection } from './components/ApiKeySection';
import { EInvoiceRow } from './components/EInvoiceRow';

export const IntegrationsScreen = ({ navigation }) => {
  const { currency } = useCompany();
  return (
    <Screen topBar={<TopBar title="Integrations" />} banner={<OfflineBanner />}>
      <SectionHeader title="Files for other systems" subtle />
      <ListCard>
        <EInvoiceRow />
        {isDatevCurrency(currency) && (
          <ListRow
            icon="account-balance"
            title="DATEV export"
            subtitle="Posting batch for your tax adviser"
            chevron
            onPress={() => navigation.navigate('DatevExport')}
          />
        )}
        <ListRow
          icon="gavel"
          title="GAEB tenders"
          subtitle="Import an X83, send back an X84"
          chevron
          onPress={() => navigation.navigate('GaebImport')}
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
};
