import { accountingRoutes } from './accountingRoutes';
import { catalogRoutes } from './catalogRoutes';
import { contactRoutes } from './contactRoutes';
import { documentRoutes } from './documentRoutes';
import { exchangeRoutes } from './exchangeRoutes';
import { paymentRoutes } from './paymentRoutes';
import { homeRoutes } from './homeRoutes';
import { sampleRoutes } from './sampleRoutes';
import { settingsRoutes } from './settingsRoutes';
import { siteRoutes } from './siteRoutes';
import { syncRoutes } from './syncRoutes';
import { tenderRoutes } from './tenderRoutes';

/** The screens that stack above the tabs, by route name. */
export const stackRoutes = {
  ...accountingRoutes,
  ...catalogRoutes,
  ...contactRoutes,
  ...documentRoutes,
  ...exchangeRoutes,
  ...paymentRoutes,
  ...homeRoutes,
  ...sampleRoutes,
  ...settingsRoutes,
  ...siteRoutes,
  ...syncRoutes,
  ...tenderRoutes,
};
