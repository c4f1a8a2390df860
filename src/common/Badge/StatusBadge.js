import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Star from 'lucide-react-native/icons/star';

import {t} from '~/localization';
import {statusTones} from '~/theme';

import {Badge} from './Badge';

export const STATUS_ICONS = {
  not_started: CircleDashed,
  in_training: CircleDot,
  acquired: Check,
  mastered: Star,
};

export const StatusBadge = ({
  status,
  label = t(`teaching.statuses.${status}`),
}) => (
  <Badge label={label} icon={STATUS_ICONS[status]} tone={statusTones[status]} />
);
