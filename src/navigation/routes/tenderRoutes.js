import { GaebImportScreen } from '../../screens/Exchange/GaebImportScreen';

export const tenderRoutes = { GaebImport: GaebImportScreen };
