import {useEffect, useState} from 'react';
import {ErrorBoundary, useErrorBoundary} from 'react-error-boundary';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';

import {ToastProvider} from '~/common/Toast/ToastProvider';
import {CrashScreen} from '~/components/Startup/CrashScreen';
import {PlatformContext} from '~/hooks/usePlatform';
import {serverNetwork} from '~/http/network';
import {RootNavigator} from '~/navigation/RootNavigator';
import {createAppStore} from '~/store/createAppStore';

const StoreProvider = ({platform, network, children}) => {
  const {showBoundary} = useErrorBoundary();
  const [{store, start}] = useState(() => createAppStore({platform, network}));

  useEffect(() => {
    const rootTask = start();
    // Once the sagas have stopped, nothing would be saved.
    rootTask.toPromise().catch(showBoundary);
    return () => rootTask.cancel();
  }, [start, showBoundary]);

  return <Provider store={store}>{children}</Provider>;
};

const App = ({platform, network = serverNetwork}) => (
  <GestureHandlerRootView style={styles.root}>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <PlatformContext value={platform}>
        <ToastProvider>
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <StoreProvider platform={platform} network={network}>
              <RootNavigator />
            </StoreProvider>
          </ErrorBoundary>
        </ToastProvider>
      </PlatformContext>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({
  root: {flex: 1},
});

export default App;
