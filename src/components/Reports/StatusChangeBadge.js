import ArrowDown from 'lucide-react-native/icons/arrow-down';

import {Badge} from '~/common/Badge/Badge';
import {StatusBadge} from '~/common/Badge/StatusBadge';
import {t} from '~/localization';
import {isDemotion} from '~/services/dayEvents';
import {tones} from '~/theme';

import {formatStatus} from './eventText';

export const DEMOTION_SYMBOL = {icon: ArrowDown, tone: tones.neutral};

export const StatusChangeBadge = ({change}) =>
  isDemotion(change) ? (
    <Badge
      {...DEMOTION_SYMBOL}
      label={t('reports.statusChanges.demotion', {
        status: formatStatus(change.toStatus),
      })}
    />
  ) : (
    <StatusBadge status={change.toStatus} />
  );
