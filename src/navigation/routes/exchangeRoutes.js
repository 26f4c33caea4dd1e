import { CsvImportScreen } from '../../screens/Exchange/CsvImportScreen';
import { DocumentImportScreen } from '../../screens/Exchange/DocumentImportScreen';
import { ImportExportScreen } from '../../screens/Exchange/ImportExportScreen';
import { IntegrationsScreen } from '../../screens/Exchange/IntegrationsScreen';

export const exchangeRoutes = {
  CsvImport: CsvImportScreen,
  DocumentImport: DocumentImportScreen,
  ImportExport: ImportExportScreen,
  Integrations: IntegrationsScreen,
};
