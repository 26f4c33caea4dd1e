import { MeasureScreen } from '../../screens/Measure/MeasureScreen';
import { SiteEditScreen } from '../../screens/Sites/SiteEditScreen';
import { SiteScreen } from '../../screens/Sites/SiteScreen';
import { SitesScreen } from '../../screens/Sites/SitesScreen';

export const siteRoutes = {
  Measure: MeasureScreen,
  Site: SiteScreen,
  SiteEdit: SiteEditScreen,
  Sites: SitesScreen,
};
