import NetInfo from '@react-native-community/netinfo';

// Both values are null while unknown, and a request is then worth trying.
const isOnline = ({ isConnected, isInternetReachable }) =>
  isConnected !== false && isInternetReachable !== false;

export const createConnectivityAdapter = apiUrl => {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.status === 200,
    useNativeReachability: false,
  });
  return {
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(isOnline(state))),
  };
};
