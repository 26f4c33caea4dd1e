import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

/** Starts a line for the route's `measurement` parameter, and clears the parameter. */
export const useMeasurementParam = openSheet => {
  const navigation = useNavigation();
  const { measurement } = useRoute().params;

  useEffect(() => {
    if (measurement) {
      openSheet('lineSource', { parentId: null, measurement });
      navigation.setParams({ measurement: undefined });
    }
  }, [measurement, navigation, openSheet]);
};
