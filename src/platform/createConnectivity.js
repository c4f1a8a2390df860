import NetInfo from '@react-native-community/netinfo';

export const createConnectivity = apiUrl => {
  NetInfo.configure({
    // The default URL is a third party's.
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async response => response.ok,
    // Android's own check fails on a network that reaches only the server.
    useNativeReachability: false,
  });

  return {
    // Both values are null until known, which counts as online.
    subscribe: listener =>
      NetInfo.addEventListener(({isConnected, isInternetReachable}) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
};
