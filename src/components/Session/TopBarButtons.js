import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pause from 'lucide-react-native/icons/pause';
import Square from 'lucide-react-native/icons/square';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {memo} from 'react';

import {Button} from '~/common/Button/Button';
import {IconButton} from '~/common/Button/IconButton';
import {useCountdown} from '~/hooks/useCountdown';
import {useLayout} from '~/hooks/useLayout';
import {t} from '~/localization';

import {styles} from './styles';

/** Turns green once `isComplete`, since a banner can cover the progress line. */
export const EndButton = memo(({isComplete, onPress}) => {
  const {isTablet} = useLayout();
  return (
    <Button
      icon={isComplete ? CircleCheck : Square}
      label={t(isTablet ? 'session.end' : 'session.endShort')}
      aria-label={t('session.end')}
      style={[
        !isTablet && styles.compactButton,
        isComplete && styles.completeEndButton,
      ]}
      onPress={onPress}
    />
  );
});

/** Counts down to `deadlineMs` (epoch milliseconds), and is disabled from then on. */
export const UndoButton = ({deadlineMs, isDisabled, onPress}) => {
  'use memo';

  const {isTablet} = useLayout();
  const seconds = useCountdown(deadlineMs);
  const label =
    seconds > 0 ? t('session.undoCountdown', {seconds}) : t('session.undo');
  const props = {icon: Undo2, disabled: isDisabled || seconds === 0, onPress};

  if (isTablet) {
    return <Button label={label} style={styles.undoButton} {...props} />;
  }
  return seconds > 0 ? (
    <Button
      label={String(seconds)}
      aria-label={label}
      style={[styles.compactButton, styles.compactUndoButton]}
      {...props}
    />
  ) : (
    <IconButton
      variant="secondary"
      label={label}
      style={[styles.squareButton, styles.compactUndoButton]}
      {...props}
    />
  );
};

export const PauseButton = memo(({isDisabled, onPress}) => {
  const props = {
    variant: 'secondary',
    icon: Pause,
    label: t('session.pause'),
    disabled: isDisabled,
    onPress,
  };
  return useLayout().isTablet ? (
    <Button {...props} />
  ) : (
    <IconButton style={styles.squareButton} {...props} />
  );
});
