import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Flag from 'lucide-react-native/icons/flag';
import {useState} from 'react';

import {Button} from '~/common/Button/Button';
import {IconButton} from '~/common/Button/IconButton';
import {CardFan} from '~/common/EmptyState/CardFan';
import {EmptyState} from '~/common/EmptyState/EmptyState';
import {AbcSheet} from '~/components/AbcSheet/AbcSheet';
import {ChildTabScreen} from '~/components/ChildHome/ChildTabScreen';
import {useChild} from '~/hooks/useChild';
import {useCommand} from '~/hooks/useCommand';
import {useLayout} from '~/hooks/useLayout';
import {useProgram} from '~/hooks/useProgram';
import {t} from '~/localization';
import {TABS} from '~/navigation/routes';
import {recordAbcEvent} from '~/store/session/sessionActions';
import {showToast} from '~/utils/toast';

import {SetupForm} from './SetupForm';
import {styles} from './styles';
import {TrialGuide} from './TrialGuide';

const Actions = ({onOpenGuide, onRecordBehavior}) => {
  const {isTablet} = useLayout();
  const GuideButton = isTablet ? Button : IconButton;
  return (
    <>
      <Button
        icon={Flag}
        label={t('abc.record')}
        style={!isTablet && styles.flexible}
        onPress={onRecordBehavior}
      />
      <GuideButton
        variant="secondary"
        icon={CircleQuestionMark}
        label={t('sessionSetup.guide.title')}
        style={!isTablet && styles.guideIconButton}
        onPress={onOpenGuide}
      />
    </>
  );
};

/** Returns the last defined `typeParam`, because navigating to a tab without params clears them. */
const useSessionType = typeParam => {
  const [lastType, setLastType] = useState('teaching');
  if (typeParam && typeParam !== lastType) {
    setLastType(typeParam);
  }
  return typeParam ?? lastType;
};

/** The Session tab. Its param `sessionType` is teaching, baseline or maintenance. */
export const SessionSetup = ({navigation, route}) => {
  const child = useChild();
  const program = useProgram();
  const sessionType = useSessionType(route.params?.sessionType);
  const [runRecordBehavior] = useCommand(recordAbcEvent);
  const [overlay, setOverlay] = useState(null);
  const closeOverlay = () => setOverlay(null);

  const saveBehavior = async (values, timeMs) => {
    const outcome = await runRecordBehavior({
      ...values,
      timeMs,
      childId: child.id,
    });
    if (outcome.isSuccess) {
      showToast(t('abc.saved'));
    }
    return outcome;
  };

  return (
    <ChildTabScreen
      title={t('childHome.tabs.Session')}
      actions={
        <Actions
          onOpenGuide={() => setOverlay('guide')}
          onRecordBehavior={() => setOverlay('behavior')}
        />
      }>
      {program.some(({cards}) => cards.length > 0) ? (
        <SetupForm
          program={program}
          sessionType={sessionType}
          onChangeType={type => navigation.setParams({sessionType: type})}
        />
      ) : (
        <EmptyState
          illustration={<CardFan />}
          title={t('sessionSetup.emptyTitle')}
          message={t('sessionSetup.emptyMessage', {name: child.firstName})}>
          <Button
            variant="primary"
            label={t('sessionSetup.openProgram')}
            onPress={() => navigation.navigate(TABS.program)}
          />
        </EmptyState>
      )}
      {overlay === 'guide' && (
        <TrialGuide
          confirmLabel={t('sessionSetup.guide.confirm')}
          onConfirm={closeOverlay}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'behavior' && (
        <AbcSheet onSave={saveBehavior} onClose={closeOverlay} />
      )}
    </ChildTabScreen>
  );
};
