import {useState} from 'react';
import {View} from 'react-native';

import {Button} from '~/common/Button/Button';
import {ChipGroup} from '~/common/Chip/ChipGroup';
import {Dialog} from '~/common/Overlay/Dialog';
import {useDiscardGuard} from '~/common/Overlay/useDiscardGuard';
import {Text} from '~/common/Text/Text';
import {t} from '~/localization';
import {PROMPTS, RESULTS} from '~/services/constants';
import {formatRecordedTime} from '~/utils/recordedTime';

import {styles} from './styles';

const MAX_WIDTH = 500;

const createOptions = (values, group) =>
  values.map(value => ({value, label: t(`teaching.${group}.${value}`)}));

const RESULT_OPTIONS = createOptions(RESULTS, 'results');
const PROMPT_OPTIONS = createOptions(PROMPTS, 'prompts');

const Choice = props => (
  <View style={styles.choice}>
    <Text variant="label">{props.label}</Text>
    <ChipGroup {...props} />
  </View>
);

/** Edits a trial's result and prompt. `footerAction` goes beside Save, and `children` inside, for a dialog above it. */
export const TrialDialog = ({
  trial,
  footerAction,
  onSave,
  onClose,
  children,
}) => {
  const [result, setResult] = useState(trial.result);
  const [prompt, setPrompt] = useState(trial.prompt);
  const {requestClose, discardDialog} = useDiscardGuard(
    result !== trial.result || prompt !== trial.prompt,
    onClose,
  );

  const saveTrial = async () => {
    if ((await onSave({result, prompt})).isSuccess) {
      onClose();
    }
  };

  return (
    <Dialog
      title={t('reports.correction.editTrial')}
      maxWidth={MAX_WIDTH}
      onClose={requestClose}
      footer={
        <>
          {footerAction}
          <Button
            variant="primary"
            label={t('common.save')}
            style={styles.grow}
            onPress={saveTrial}
          />
        </>
      }>
      <View>
        <Text variant="strong">{trial.cardLabel}</Text>
        <Text variant="caption">
          {`${trial.skillName} · ${formatRecordedTime(trial)}`}
        </Text>
      </View>
      <Choice
        label={t('reports.correction.result')}
        options={RESULT_OPTIONS}
        value={result}
        onChange={setResult}
      />
      <Choice
        label={t('reports.correction.prompt')}
        options={PROMPT_OPTIONS}
        value={prompt}
        onChange={setPrompt}
      />
      <Text variant="caption">{t('reports.correction.hint')}</Text>
      {discardDialog}
      {children}
    </Dialog>
  );
};
