import { ListCard, ListRow } from '../../components/cards';
import { Screen, SectionHeader, TopBar } from '../../components/common';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { DocumentExportRow, ExportRow } from './components/ExportRows';

export const ImportExportScreen = ({ navigation }) => (
  <Screen
    topBar={<TopBar title="Import and export" />}
    banner={<OfflineBanner />}
  >
    <SectionHeader title="Import" subtle />
    <ListCard>
      <ListRow
        icon="people"
        title="Import contacts"
        subtitle="CSV from a spreadsheet or address book"
        chevron
        onPress={() => navigation.navigate('CsvImport', { target: 'contacts' })}
      />
      <ListRow
        icon="inventory-2"
        title="Import catalog"
        subtitle="CSV with prices and technical data"
        chevron
        onPress={() => navigation.navigate('CsvImport', { target: 'products' })}
      />
      <ListRow
        icon="description"
        title="Import documents"
        subtitle="JSON from Corbel, as drafts"
        chevron
        onPress={() => navigation.navigate('DocumentImport')}
      />
      <ListRow
        icon="gavel"
        title="Import GAEB tender"
        subtitle="X83 bill of quantities, as a draft offer"
        chevron
        onPress={() => navigation.navigate('GaebImport')}
      />
    </ListCard>

    <SectionHeader title="Export" subtle />
    <ListCard>
      <ExportRow
        kind="contacts"
        icon="people"
        title="Export contacts"
        subtitle="CSV for a spreadsheet"
      />
      <ExportRow
        kind="products"
        icon="inventory-2"
        title="Export catalog"
        subtitle="CSV to edit and import again"
      />
      <DocumentExportRow />
      <ExportRow
        kind="archive"
        icon="folder-zip"
        title="Export everything"
        subtitle="ZIP with all records, PDFs and photos"
      />
    </ListCard>
  </Screen>
);
