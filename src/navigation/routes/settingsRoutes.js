import { CompanySetupScreen } from '../../screens/CompanySetup/CompanySetupScreen';
import { CompanySettingsScreen } from '../../screens/Settings/CompanySettingsScreen';
import { NumberRangesScreen } from '../../screens/Settings/NumberRangesScreen';
import { TemplateDesignerScreen } from '../../screens/TemplateDesigner/TemplateDesignerScreen';
import { TemplatesScreen } from '../../screens/Templates/TemplatesScreen';

export const settingsRoutes = {
  CompanySetup: CompanySetupScreen,
  CompanySettings: CompanySettingsScreen,
  NumberRanges: NumberRangesScreen,
  Templates: TemplatesScreen,
  TemplateDesigner: TemplateDesignerScreen,
};
