import {useNavigation} from '@react-navigation/native';

import {Text} from '~/common/Text/Text';
import {Touchable} from '~/common/Touchable/Touchable';
import {t} from '~/localization';
import {ROUTES} from '~/navigation/routes';
import {colors} from '~/theme';

import {styles} from './styles';
import {useSyncStatus} from './useSyncStatus';

const MAX_LABEL_SCALE = 1.2;

/** The sync state as a button that opens the Sync screen. It is for a navy background unless `isOnLight`. */
export const SyncIndicator = ({isInline = false, isOnLight = false, style}) => {
  'use memo';

  const navigation = useNavigation();
  const {
    status,
    icon: Icon,
    tone,
    label,
    fullLabel,
    waitingCount,
  } = useSyncStatus();
  const isHighlighted = status === 'offline' || status === 'problems';
  const quietColor = isOnLight ? colors.textSecondary : colors.navigationText;
  const color = isHighlighted ? tone.text : quietColor;
  const textProps = {
    color,
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_LABEL_SCALE,
  };
  return (
    <Touchable
      aria-label={t('sync.indicator', {status: fullLabel})}
      style={[
        styles.indicator,
        isInline && styles.inlineIndicator,
        isHighlighted && {backgroundColor: tone.tint},
        style,
      ]}
      onPress={() => navigation.navigate(ROUTES.syncStatus)}>
      <Icon size={20} color={color} />
      {isInline ? (
        <Text variant="label" {...textProps}>
          {fullLabel}
        </Text>
      ) : (
        <Text variant="small" {...textProps}>
          {waitingCount > 0 ? t('sync.waiting', {count: waitingCount}) : label}
        </Text>
      )}
    </Touchable>
  );
};
