import {t} from '~/localization';
import {getCriteria} from '~/services/program';

export const formatCriteriaSummary = (child, skill) => {
  const {masteredPct, masteredSessions} = getCriteria(child, skill);
  return t('skillDetail.criteria', {
    percent: masteredPct,
    count: masteredSessions,
  });
};
