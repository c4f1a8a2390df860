import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While mounted, Android's back button calls `onBack` in place of its default. An open modal receives it first. */
export const useAndroidBack = onBack => {
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBack(),
    );
    return () => subscription.remove();
  }, []);
};
