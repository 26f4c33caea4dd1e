import { TemplateDesignerScreen } from '../../screens/TemplateDesigner/TemplateDesignerScreen';
import { TemplatesScreen } from '../../screens/Templates/TemplatesScreen';

export const templateRoutes = {
  Templates: TemplatesScreen,
  TemplateDesigner: TemplateDesignerScreen,
};
