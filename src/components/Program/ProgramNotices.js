import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import {useDispatch, useSelector} from 'react-redux';

import {Button} from '~/common/Button/Button';
import {Notice} from '~/common/Notice/Notice';
import {useChild} from '~/hooks/useChild';
import {useFocusedSelector} from '~/hooks/useFocusedSelector';
import {t} from '~/localization';
import {TABS} from '~/navigation/routes';
import {
  selectAggregates,
  selectHasHistoryFailed,
} from '~/store/history/historySelectors';
import {historyRequested} from '~/store/history/historySlice';
import {tones} from '~/theme';

import {NeedsAttention} from './NeedsAttention';
import {styles} from './styles';

const HistoryError = ({childId}) => {
  const dispatch = useDispatch();
  return (
    <Notice
      icon={CircleAlert}
      title={t('program.historyFailed')}
      message={t('common.loadFailedMessage')}
      style={styles.notice}>
      <Button
        label={t('common.retry')}
        style={styles.noticeButton}
        onPress={() => dispatch(historyRequested(childId))}
      />
    </Notice>
  );
};

const FirstSession = ({name}) => {
  const navigation = useNavigation();
  return (
    <Notice
      icon={CirclePlay}
      tone={tones.blue}
      title={t('program.firstSession.title')}
      message={t('program.firstSession.message', {name})}
      style={styles.notice}>
      <Button
        label={t('program.firstSession.action')}
        style={styles.noticeButton}
        onPress={() => navigation.navigate(TABS.session)}
      />
    </Notice>
  );
};

/** What the child's history calls for: a first session, or what needs attention. */
export const ProgramNotices = ({program}) => {
  'use memo';

  const child = useChild();
  const hasHistoryFailed = useSelector(selectHasHistoryFailed);
  const aggregates = useFocusedSelector(state =>
    selectAggregates(state, child.id),
  );

  if (!aggregates) {
    return hasHistoryFailed && <HistoryError childId={child.id} />;
  }
  const hasCards = program.some(({cards}) => cards.length > 0);
  const hasTrials = aggregates.some(day => day.totalTrialCount > 0);
  return hasCards && !hasTrials ? (
    <FirstSession name={child.firstName} />
  ) : (
    <NeedsAttention program={program} aggregates={aggregates} />
  );
};
