import { CompanySetupScreen } from '../../screens/CompanySetup/CompanySetupScreen';
import { CompanySettingsScreen } from '../../screens/Settings/CompanySettingsScreen';
import { NumberRangesScreen } from '../../screens/Settings/NumberRangesScreen';

export const settingsRoutes = {
  CompanySetup: CompanySetupScreen,
  CompanySettings: CompanySettingsScreen,
  NumberRanges: NumberRangesScreen,
};
