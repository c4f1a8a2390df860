import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {View} from 'react-native';

import {STATUS_ICONS} from '~/common/Badge/StatusBadge';
import {Button} from '~/common/Button/Button';
import {ChipGroup} from '~/common/Chip/ChipGroup';
import {Text} from '~/common/Text/Text';
import {useCommand} from '~/hooks/useCommand';
import {t} from '~/localization';
import {STATUSES} from '~/services/constants';
import {isHigherStatus} from '~/services/mastery';
import {resetCardStatus, setCardStatus} from '~/store/program/programActions';

import {styles} from './styles';

const STATUS_OPTIONS = STATUSES.map(value => ({
  value,
  label: t(`teaching.statuses.${value}`),
  icon: STATUS_ICONS[value],
}));

/** The layout is the same for every status, so the second tap of a double tap hits the same control. */
export const CardStatusControls = ({card, onReopen}) => {
  const [storeStatus] = useCommand(setCardStatus);
  const [resetStatus] = useCommand(resetCardStatus);
  const isManual = card.statusSetBy === 'manual';
  const canReopen = isHigherStatus(card.status, 'in_training');

  return (
    <View style={styles.menuSection}>
      <View>
        <Text variant="strong">{t('skillDetail.menu.status')}</Text>
        <Text variant="caption">{t('skillDetail.menu.statusHint')}</Text>
      </View>
      <ChipGroup
        label={t('skillDetail.menu.status')}
        options={STATUS_OPTIONS}
        value={card.status}
        onChange={status => storeStatus({cardId: card.id, status})}
      />
      <View style={styles.buttons}>
        <Button
          icon={RefreshCw}
          label={t('skillDetail.menu.reset')}
          disabled={!isManual}
          style={styles.growing}
          onPress={() => resetStatus(card.id)}
        />
        <Button
          icon={RotateCcw}
          label={t('skillDetail.menu.reopen')}
          disabled={!canReopen}
          style={styles.growing}
          onPress={onReopen}
        />
      </View>
      <Text variant="caption">{t('skillDetail.menu.reopenHint')}</Text>
    </View>
  );
};
