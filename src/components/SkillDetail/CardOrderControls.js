import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {AccessibilityInfo, View} from 'react-native';

import {IconButton} from '~/common/Button/IconButton';
import {Text} from '~/common/Text/Text';
import {useCommand} from '~/hooks/useCommand';
import {t} from '~/localization';
import {moveCard} from '~/store/program/programActions';

import {styles} from './styles';

/** The alternative to dragging. */
export const CardOrderControls = ({cardId, index, cardCount}) => {
  const [storeMove] = useCommand(moveCard);
  const formatPosition = cardIndex =>
    t('skillDetail.menu.position', {number: cardIndex + 1, cardCount});

  const moveToIndex = async toIndex => {
    if ((await storeMove({cardId, toIndex})).isSuccess) {
      AccessibilityInfo.announceForAccessibility(formatPosition(toIndex));
    }
  };
  return (
    <View style={[styles.menuSection, styles.menuRow]}>
      <View style={styles.fill}>
        <Text variant="strong">{t('skillDetail.menu.order')}</Text>
        <Text variant="caption">{formatPosition(index)}</Text>
      </View>
      <IconButton
        variant="secondary"
        icon={ArrowUp}
        label={t('skillDetail.menu.moveUp')}
        disabled={index === 0}
        onPress={() => moveToIndex(index - 1)}
      />
      <IconButton
        variant="secondary"
        icon={ArrowDown}
        label={t('skillDetail.menu.moveDown')}
        disabled={index === cardCount - 1}
        onPress={() => moveToIndex(index + 1)}
      />
    </View>
  );
};
