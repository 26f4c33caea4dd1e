import { RootNavigator } from '../../navigation/RootNavigator';
import { pressByRole } from './interactions';
import { renderWithApp } from './renderWithApp';

/** Renders every screen in the real navigators and opens `tab`. Other options are those of `renderWithApp`. */
export const renderNavigation = async ({ tab, ...options } = {}) => {
  const result = await renderWithApp(<RootNavigator />, options);
  if (tab) {
    await pressByRole('tab', tab);
  }
  return result;
};
