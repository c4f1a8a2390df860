import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import {Badge} from '~/common/Badge/Badge';
import {StatusBadge} from '~/common/Badge/StatusBadge';
import {t} from '~/localization';
import {tones} from '~/theme';

export const CardStatusBadge = ({status, isReviewNeeded}) =>
  isReviewNeeded ? (
    <Badge
      icon={TriangleAlert}
      label={t('skillDetail.needsReview')}
      tone={tones.amber}
    />
  ) : (
    <StatusBadge status={status} />
  );
