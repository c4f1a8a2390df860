import {useNavigation} from '@react-navigation/native';
import truncate from 'lodash/truncate';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import {View} from 'react-native';

import {Button} from '~/common/Button/Button';
import {CommandDialog} from '~/common/Overlay/CommandDialog';
import {Dialog} from '~/common/Overlay/Dialog';
import {CardThumbnail} from '~/common/Picture/CardThumbnail';
import {Text} from '~/common/Text/Text';
import {t} from '~/localization';
import {ROUTES} from '~/navigation/routes';
import {getCardLabel} from '~/services/program';
import {archiveCard, reopenCard} from '~/store/program/programActions';
import {showToast} from '~/utils/toast';

import {CardOrderControls} from './CardOrderControls';
import {CardStatusControls} from './CardStatusControls';
import {formatInstruction} from './formatInstruction';
import {styles} from './styles';

const CONFIRMED_COMMANDS = {delete: archiveCard, reopen: reopenCard};

const ActionDialog = ({action, cardId, label, onDone, onCancel}) => {
  const getText = part =>
    t(`skillDetail.confirmations.${action}.${part}`, {label});

  const finishAction = () => {
    onDone();
    showToast(getText('done'));
  };

  return (
    <CommandDialog
      title={getText('title')}
      message={getText('message')}
      confirmLabel={getText('confirm')}
      isDestructive={action === 'delete'}
      command={CONFIRMED_COMMANDS[action]}
      payload={cardId}
      onSuccess={finishAction}
      onCancel={onCancel}
    />
  );
};

const MenuButtons = ({card, onDelete, onClose}) => {
  const navigation = useNavigation();
  const openCardForm = () => {
    onClose();
    navigation.navigate(ROUTES.cardForm, {
      childId: card.childId,
      skillId: card.skillId,
      cardId: card.id,
    });
  };
  return (
    <>
      <Button
        variant="dangerOutline"
        label={t('skillDetail.menu.delete')}
        style={styles.growing}
        onPress={onDelete}
      />
      <Button
        variant="primary"
        icon={Pencil}
        label={t('skillDetail.menu.edit')}
        style={styles.growing}
        onPress={openCardForm}
      />
    </>
  );
};

const CardSummary = ({card, progressText, isReviewNeeded}) => (
  <View style={styles.menuRow}>
    <CardThumbnail card={card} size={72} />
    <View style={styles.fill}>
      <Text>{formatInstruction(card.sdText)}</Text>
      <Text variant="caption">
        {isReviewNeeded ? t('skillDetail.menu.reviewHint') : progressText}
      </Text>
    </View>
  </View>
);

export const CardMenu = ({
  card,
  index,
  cardCount,
  onClose,
  ...summaryProps
}) => {
  const [pendingAction, setPendingAction] = useState(null);
  const label = truncate(getCardLabel(card), {length: 60, omission: '…'});

  return (
    <Dialog
      title={label}
      maxWidth={580}
      onClose={onClose}
      footer={
        <MenuButtons
          card={card}
          onDelete={() => setPendingAction('delete')}
          onClose={onClose}
        />
      }>
      <CardSummary card={card} {...summaryProps} />
      <CardStatusControls
        card={card}
        onReopen={() => setPendingAction('reopen')}
      />
      <CardOrderControls cardId={card.id} index={index} cardCount={cardCount} />
      {pendingAction && (
        <ActionDialog
          action={pendingAction}
          cardId={card.id}
          label={label}
          onDone={onClose}
          onCancel={() => setPendingAction(null)}
        />
      )}
    </Dialog>
  );
};
