import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Text} from '~/common/Text/Text';
import {Touchable} from '~/common/Touchable/Touchable';
import {t} from '~/localization';
import {colors, radii, sizes, spacing} from '~/theme';

/** A skill's description, collapsed until it is tapped. */
export const TeachingNotes = ({text}) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <View style={styles.notes}>
      <Touchable
        aria-expanded={isExpanded}
        style={styles.notesToggle}
        onPress={() => setIsExpanded(!isExpanded)}>
        <Lightbulb size={18} color={colors.textSecondary} />
        <Text variant="label" style={styles.title}>
          {t('skillDetail.teachingNotes')}
        </Text>
        <Chevron size={18} color={colors.textSecondary} />
      </Touchable>
      {isExpanded && <Text style={styles.notesText}>{text}</Text>}
    </View>
  );
};

const styles = StyleSheet.create({
  notes: {
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  notesToggle: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  notesText: {marginBottom: spacing.md},
  title: {flex: 1},
});
