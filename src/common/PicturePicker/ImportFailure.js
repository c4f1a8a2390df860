import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import Settings from 'lucide-react-native/icons/settings';

import {Button} from '~/common/Button/Button';
import {Notice} from '~/common/Notice/Notice';
import {usePlatform} from '~/hooks/usePlatform';
import {t} from '~/localization';
import {tones} from '~/theme';

import {styles} from './styles';

const PermissionNotice = ({source}) => {
  const {permissions} = usePlatform();
  return (
    <Notice
      isAlert
      icon={Lock}
      title={t(`pictures.permissionDenied.${source}.title`)}
      message={t(`pictures.permissionDenied.${source}.message`)}>
      <Button
        role="link"
        icon={Settings}
        label={t('pictures.openSettings')}
        style={styles.noticeAction}
        onPress={() => permissions.openSettings()}
      />
    </Notice>
  );
};

/** Explains the `code` of an ImageImportError. */
export const ImportFailure = ({code, source}) => {
  if (code === 'permission_denied') {
    return <PermissionNotice source={source} />;
  }
  const getText = part =>
    t([`pictures.errors.${code}.${part}`, `pictures.errors.unknown.${part}`]);
  return (
    <Notice
      isAlert
      icon={CircleAlert}
      tone={tones.red}
      title={getText('title')}
      message={getText('message')}
    />
  );
};
