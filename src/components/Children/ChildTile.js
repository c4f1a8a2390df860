import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {Avatar} from '~/common/Avatar/Avatar';
import {StatusBadge} from '~/common/Badge/StatusBadge';
import {Chip} from '~/common/Chip/Chip';
import {StatusProgressBar} from '~/common/ProgressBar/ProgressBar';
import {Text} from '~/common/Text/Text';
import {tileStyle} from '~/common/Tile/Tile';
import {Touchable} from '~/common/Touchable/Touchable';
import {useLayout} from '~/hooks/useLayout';
import {useTodayTrialCount} from '~/hooks/useTodayTrialCount';
import {t} from '~/localization';
import {formatPastDay} from '~/localization/formatDate';
import {STATUSES} from '~/services/constants';
import {countCardsByStatus} from '~/services/program';
import {
  selectLastTrialDate,
  selectMayHaveOlderDays,
} from '~/store/history/historySelectors';
import {selectProgram} from '~/store/records/recordsSelectors';
import {colors} from '~/theme';
import {parseLocalDate} from '~/utils/dates';

import {styles} from './styles';

const formatActivity = ({todayTrialCount, lastTrialDate, mayHaveOlderDays}) => {
  if (todayTrialCount > 0) {
    return t('teaching.trialsToday', {count: todayTrialCount});
  }
  return lastTrialDate
    ? t('children.lastSession', {
        day: formatPastDay(parseLocalDate(lastTrialDate)),
      })
    : t(mayHaveOlderDays ? 'children.noRecentSessions' : 'children.noSessions');
};

export const ChildTile = ({child, onOpen, onEdit}) => {
  const {isTablet} = useLayout();
  const program = useSelector(state => selectProgram(state, child.id));
  const lastTrialDate = useSelector(state =>
    selectLastTrialDate(state, child.id),
  );
  const mayHaveOlderDays = useSelector(state =>
    selectMayHaveOlderDays(state, child.id),
  );
  const todayTrialCount = useTodayTrialCount(child.id);
  const statusCounts = countCardsByStatus(program.flatMap(({cards}) => cards));
  const shownStatuses = STATUSES.filter(
    status => statusCounts[status] > 0,
  ).reverse();

  return (
    <View style={styles.tileFrame}>
      <Touchable style={[tileStyle, styles.tile]} onPress={onOpen}>
        <Avatar child={child} size={isTablet ? 84 : 56} />
        <View>
          <Text variant="subtitle" numberOfLines={2}>
            {child.firstName}
          </Text>
          <Text variant="caption">
            {t('children.skillCount', {count: program.length})}
          </Text>
        </View>
        <StatusProgressBar statusCounts={statusCounts} />
        <View style={styles.badges}>
          {shownStatuses.map(status => (
            <StatusBadge
              key={status}
              status={status}
              label={t(`teaching.statusCounts.${status}`, {
                count: statusCounts[status],
              })}
            />
          ))}
        </View>
        <View style={styles.activity}>
          <Text style={styles.activityText}>
            {formatActivity({todayTrialCount, lastTrialDate, mayHaveOlderDays})}
          </Text>
          <ChevronRight size={20} color={colors.textPrimary} />
        </View>
      </Touchable>
      <Chip
        icon={Pencil}
        label={t('common.edit')}
        aria-label={t('children.edit', {name: child.firstName})}
        style={styles.edit}
        onPress={onEdit}
      />
    </View>
  );
};
