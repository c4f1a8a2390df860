import {SwitchRow} from '~/common/Field/SwitchField';
import {useStoredValue} from '~/hooks/useStoredValue';
import {t} from '~/localization';
import {IS_LEFT_HANDED_KEY} from '~/store/session/sessionKeys';

export const LeftHandedSwitch = () => {
  const [isLeftHanded, storeIsLeftHanded] = useStoredValue(IS_LEFT_HANDED_KEY);
  return (
    <SwitchRow
      label={t('session.leftHanded')}
      hint={t('session.leftHandedHint')}
      value={Boolean(isLeftHanded)}
      onChange={storeIsLeftHanded}
    />
  );
};
