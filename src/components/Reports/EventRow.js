import Flag from 'lucide-react-native/icons/flag';
import Gift from 'lucide-react-native/icons/gift';
import Pencil from 'lucide-react-native/icons/pencil';
import {memo} from 'react';
import {View} from 'react-native';

import {STATUS_ICONS} from '~/common/Badge/StatusBadge';
import {IconCircle} from '~/common/IconCircle/IconCircle';
import {RESULT_ICONS} from '~/common/IconCircle/resultIcons';
import {Text} from '~/common/Text/Text';
import {Touchable} from '~/common/Touchable/Touchable';
import {useLayout} from '~/hooks/useLayout';
import {t} from '~/localization';
import {isDemotion} from '~/services/dayEvents';
import {colors, MAX_FONT_SCALE, resultTones, statusTones, tones} from '~/theme';
import {formatRecordedTime, formatUtcOffset} from '~/utils/recordedTime';

import {describeEvent} from './eventText';
import {DEMOTION_SYMBOL, StatusChangeBadge} from './StatusChangeBadge';
import {styles} from './styles';

const TIME_WIDTH = 80;

const getSymbol = ({entity, result, fromStatus, toStatus}) => {
  switch (entity) {
    case 'trial':
      return {icon: RESULT_ICONS[result], tone: resultTones[result]};
    case 'statusChange':
      return isDemotion({fromStatus, toStatus})
        ? DEMOTION_SYMBOL
        : {icon: STATUS_ICONS[toStatus], tone: statusTones[toStatus]};
    case 'abcEvent':
      return {icon: Flag, tone: tones.accent};
    default:
      return {icon: Gift, tone: tones.amber};
  }
};

/** One event. Pressing any but a status change calls `onSelect(event)`. */
export const EventRow = memo(({event, showsUtcOffset, onSelect}) => {
  const {isTablet, fontScale} = useLayout();
  const {title, detail} = describeEvent(event);
  const time = showsUtcOffset
    ? `${formatRecordedTime(event)} ${formatUtcOffset(event.utcOffsetMin)}`
    : formatRecordedTime(event);
  const timeWidth = TIME_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);

  const content = (
    <>
      {isTablet && (
        <Text variant="caption" style={{width: timeWidth}}>
          {time}
        </Text>
      )}
      <IconCircle {...getSymbol(event)} />
      <View style={styles.fill}>
        <Text style={styles.rowTitle}>{title}</Text>
        <Text variant="caption">
          {isTablet ? detail : `${time} · ${detail}`}
        </Text>
      </View>
    </>
  );

  return event.entity === 'statusChange' ? (
    <View accessible style={styles.eventRow}>
      {content}
      {isTablet && <StatusChangeBadge change={event} />}
    </View>
  ) : (
    <Touchable
      accessibilityHint={t('reports.events.editHint')}
      style={styles.eventRow}
      onPress={() => onSelect(event)}>
      {content}
      <Pencil size={16} color={colors.controlOff} />
    </Touchable>
  );
});
