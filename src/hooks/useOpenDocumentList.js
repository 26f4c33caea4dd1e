import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns a function that shows the Documents tab with `filter`, from a tab or a stacked screen. */
export const useOpenDocumentList = () => {
  const navigation = useNavigation();
  return filter =>
    navigation.dispatch(
      StackActions.popTo('Tabs', { screen: 'Documents', params: { filter } }),
    );
};
