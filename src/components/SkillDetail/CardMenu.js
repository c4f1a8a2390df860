import {useNavigation} from '@react-navigation/native';
import truncate from 'lodash/truncate';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import {View} from 'react-native';

import {Button} from '~/common/Button/Button';
import {ConfirmButtons} from '~/common/Overlay/ConfirmDialog';
import {Dialog} from '~/common/Overlay/Dialog';
import {CardThumbnail} from '~/common/Picture/CardThumbnail';
import {Text} from '~/common/Text/Text';
import {useCommand} from '~/hooks/useCommand';
import {t} from '~/localization';
import {ROUTES} from '~/navigation/routes';
import {getCardLabel} from '~/services/program';
import {archiveCard, reopenCard} from '~/store/program/programActions';
import {colors} from '~/theme';
import {showToast} from '~/utils/toast';

import {CardOrderControls} from './CardOrderControls';
import {CardStatusControls} from './CardStatusControls';
import {styles} from './styles';

const CONFIRMED_COMMANDS = {delete: archiveCard, reopen: reopenCard};

const ConfirmationButtons = ({action, cardId, onDone, onCancel}) => {
  const [runCommand, isRunning] = useCommand(CONFIRMED_COMMANDS[action]);
  const confirmAction = async () => {
    if ((await runCommand(cardId)).isSuccess) {
      onDone();
      showToast(t(`skillDetail.confirmations.${action}.done`));
    }
  };
  return (
    <ConfirmButtons
      confirmLabel={t(`skillDetail.confirmations.${action}.confirm`)}
      isDestructive={action === 'delete'}
      isLoading={isRunning}
      onConfirm={confirmAction}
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
      <Text>{t('skillDetail.instruction', {text: card.sdText})}</Text>
      <Text variant="caption">
        {isReviewNeeded ? t('skillDetail.menu.reviewHint') : progressText}
      </Text>
    </View>
  </View>
);

/** A card's actions. A confirmation replaces the content of the same dialog, since iOS cannot dismiss two modals at once. */
export const CardMenu = ({
  card,
  index,
  cardCount,
  onClose,
  ...summaryProps
}) => {
  const [pendingAction, setPendingAction] = useState(null);
  const label = truncate(getCardLabel(card), {length: 60, omission: '…'});
  const cancelAction = () => setPendingAction(null);

  if (pendingAction) {
    return (
      <Dialog
        title={t(`skillDetail.confirmations.${pendingAction}.title`, {label})}
        onClose={cancelAction}
        footer={
          <ConfirmationButtons
            action={pendingAction}
            cardId={card.id}
            onDone={onClose}
            onCancel={cancelAction}
          />
        }>
        <Text color={colors.textSecondary}>
          {t(`skillDetail.confirmations.${pendingAction}.message`)}
        </Text>
      </Dialog>
    );
  }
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
    </Dialog>
  );
};
