import chunk from 'lodash/chunk';
import Info from 'lucide-react-native/icons/info';
import {memo} from 'react';
import {View} from 'react-native';

import {Notice} from '~/common/Notice/Notice';
import {Text} from '~/common/Text/Text';
import {Touchable} from '~/common/Touchable/Touchable';
import {useLayout} from '~/hooks/useLayout';
import {t} from '~/localization';
import {PROMPTS} from '~/services/constants';
import {colors, tones} from '~/theme';

import {controlStyles as styles} from './controlStyles';

const PHONE_COLUMN_COUNT = 3;

const PromptButton = memo(
  ({level, isSelected, isLastUsed, isDisabled, onSelect}) => {
    const {isTablet} = useLayout();
    const label = t(`teaching.prompts.${level}`);
    return (
      <Touchable
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        accessibilityHint={isLastUsed ? t('session.lastPrompt') : undefined}
        style={[
          styles.promptButton,
          isTablet && styles.tabletPromptButton,
          isSelected && styles.selectedPromptButton,
        ]}
        disabled={isDisabled}
        onPress={() => onSelect(level)}>
        <Text
          adjustsFontSizeToFit
          variant={isTablet ? 'label' : 'small'}
          color={isSelected ? colors.textInverse : colors.textPrimary}
          numberOfLines={1}>
          {label}
        </Text>
        {isLastUsed && <View style={styles.lastPromptMark} />}
      </Touchable>
    );
  },
);

/** The six prompt levels. A dot marks `lastPrompt`. A baseline session has none to choose. */
export const PromptSelector = memo(
  ({isBaseline, prompt, lastPrompt, isDisabled, onChange}) => {
    const {isTablet} = useLayout();
    if (isBaseline) {
      return (
        <Notice
          icon={Info}
          tone={tones.blue}
          message={t('session.baselineHint')}
        />
      );
    }
    const rows = chunk(PROMPTS, isTablet ? PROMPTS.length : PHONE_COLUMN_COUNT);
    return (
      <View
        role="radiogroup"
        aria-label={t('session.promptLevel')}
        style={styles.group}>
        {rows.map(levels => (
          <View key={levels[0]} style={[styles.group, styles.row]}>
            {levels.map(level => (
              <PromptButton
                key={level}
                level={level}
                isSelected={level === prompt}
                isLastUsed={level === lastPrompt}
                isDisabled={isDisabled}
                onSelect={onChange}
              />
            ))}
          </View>
        ))}
      </View>
    );
  },
);
