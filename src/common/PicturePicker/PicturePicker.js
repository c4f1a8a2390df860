import Camera from 'lucide-react-native/icons/camera';
import Globe from 'lucide-react-native/icons/globe';
import Images from 'lucide-react-native/icons/images';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import {useState} from 'react';
import {ActivityIndicator, Keyboard, View} from 'react-native';

import {Text} from '~/common/Text/Text';
import {Touchable} from '~/common/Touchable/Touchable';
import {t} from '~/localization';
import {colors} from '~/theme';

import {ImportFailure} from './ImportFailure';
import {LibraryPictureSheet} from './LibraryPictureSheet';
import {styles} from './styles';
import {WebAddressDialog} from './WebAddressDialog';

const SOURCE_ICONS = {
  library: LayoutGrid,
  camera: Camera,
  photos: Images,
  web: Globe,
};
const DEVICE_SOURCES = ['camera', 'photos'];

const SourceButton = ({source, isLoading, ...props}) => {
  const Icon = SOURCE_ICONS[source];
  const label = t(`pictures.sources.${source}`);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      style={styles.source}
      {...props}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.accentText} />
      ) : (
        <Icon size={20} color={colors.accentText} />
      )}
      <Text variant="label" style={styles.sourceLabel}>
        {label}
      </Text>
    </Touchable>
  );
};

/**
 * The four picture sources. `pictureImport` comes from `usePictureImport`, and `onSelect(imageKeys)` receives
 * at most `maxCount` keys. The buttons are not in a sheet, because iOS cannot open the camera over a closing modal.
 */
export const PicturePicker = ({
  pictureImport,
  usedKeys,
  maxCount,
  suggestedQuery,
  onSelect,
}) => {
  const {ownerId, isImporting, importingSource, failure} = pictureImport;
  const [overlay, setOverlay] = useState(null);
  const closeOverlay = () => setOverlay(null);
  const selectFromOverlay = imageKeys => {
    closeOverlay();
    onSelect(imageKeys);
  };

  const openSource = async source => {
    Keyboard.dismiss();
    if (!DEVICE_SOURCES.includes(source)) {
      pictureImport.clearFailure();
      setOverlay(source);
      return;
    }
    const imageKey = await pictureImport.importFromDevice(source);
    if (imageKey) {
      onSelect([imageKey]);
    }
  };

  return (
    <>
      <View style={styles.sources}>
        {Object.keys(SOURCE_ICONS).map(source => (
          <SourceButton
            key={source}
            source={source}
            isLoading={source === importingSource}
            disabled={isImporting || maxCount === 0}
            onPress={() => openSource(source)}
          />
        ))}
      </View>
      {failure && <ImportFailure {...failure} />}
      {overlay === 'library' && (
        <LibraryPictureSheet
          suggestedQuery={suggestedQuery}
          usedKeys={usedKeys}
          maxCount={maxCount}
          onSelect={selectFromOverlay}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'web' && (
        <WebAddressDialog
          ownerId={ownerId}
          onSelect={selectFromOverlay}
          onClose={closeOverlay}
        />
      )}
    </>
  );
};
