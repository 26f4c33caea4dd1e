import { TimeScreen } from '../../screens/Time/TimeScreen';

export const homeRoutes = {
  Time: TimeScreen,
};
