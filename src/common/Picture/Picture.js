import {View} from 'react-native';

import {useImageSource} from '~/hooks/useImageSource';
import {usePlatform} from '~/hooks/usePlatform';

/** Shows the bundled or stored picture that `imageKey` names. Without `label` it is decorative. */
export const Picture = ({imageKey, label, contentFit = 'contain', style}) => {
  const {Image} = usePlatform();
  const source = useImageSource(imageKey);
  return source ? (
    <Image
      source={source}
      contentFit={contentFit}
      accessibilityLabel={label}
      style={style}
    />
  ) : (
    <View style={style} />
  );
};
