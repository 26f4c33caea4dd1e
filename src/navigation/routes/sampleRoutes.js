import { SampleProjectScreen } from '../../screens/SampleProjects/SampleProjectScreen';
import { SampleProjectsScreen } from '../../screens/SampleProjects/SampleProjectsScreen';

export const sampleRoutes = {
  SampleProject: SampleProjectScreen,
  SampleProjects: SampleProjectsScreen,
};
