import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {View} from 'react-native';

import {IconButton} from '~/common/Button/IconButton';
import {Text} from '~/common/Text/Text';
import {useCommand} from '~/hooks/useCommand';
import {t} from '~/localization';
import {moveCard} from '~/store/program/programActions';

import {styles} from './styles';

/** The alternative to dragging. */
export const CardOrderControls = ({cardId, index, cardCount}) => {
  const [storeMove] = useCommand(moveCard);
  return (
    <View style={[styles.menuSection, styles.menuRow]}>
      <View style={styles.fill}>
        <Text variant="strong">{t('skillDetail.menu.order')}</Text>
        <Text variant="caption" aria-live="polite">
          {t('skillDetail.menu.position', {number: index + 1, cardCount})}
        </Text>
      </View>
      <IconButton
        variant="secondary"
        icon={ArrowUp}
        label={t('skillDetail.menu.moveUp')}
        disabled={index === 0}
        onPress={() => storeMove({cardId, toIndex: index - 1})}
      />
      <IconButton
        variant="secondary"
        icon={ArrowDown}
        label={t('skillDetail.menu.moveDown')}
        disabled={index === cardCount - 1}
        onPress={() => storeMove({cardId, toIndex: index + 1})}
      />
    </View>
  );
};
