import { AttentionScreen } from '../../screens/Home/AttentionScreen';
import { ProjectAccountingScreen } from '../../screens/ProjectAccounting/ProjectAccountingScreen';
import { SearchScreen } from '../../screens/Search/SearchScreen';
import { TimeScreen } from '../../screens/Time/TimeScreen';

export const homeRoutes = {
  Attention: AttentionScreen,
  ProjectAccounting: ProjectAccountingScreen,
  Search: SearchScreen,
  Time: TimeScreen,
};
