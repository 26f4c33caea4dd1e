import { AttentionScreen } from '../../screens/Home/AttentionScreen';
import { SearchScreen } from '../../screens/Search/SearchScreen';
import { TimeScreen } from '../../screens/Time/TimeScreen';

export const homeRoutes = {
  Attention: AttentionScreen,
  Search: SearchScreen,
  Time: TimeScreen,
};
