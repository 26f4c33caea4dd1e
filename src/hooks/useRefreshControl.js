import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../constants/colors';

/** Returns a RefreshControl that spins until `onRefresh` settles, or undefined without `onRefresh`. */
export const useRefreshControl = onRefresh => {
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };

  return onRefresh ? (
    <RefreshControl
      refreshing={isRefreshing}
      colors={[colors.brand]}
      tintColor={colors.brand}
      onRefresh={handleRefresh}
    />
  ) : undefined;
};
