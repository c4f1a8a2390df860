import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import {FlatList, ScrollView, View} from 'react-native';

import {ChipGroup} from '~/common/Chip/ChipGroup';
import {EmptyState} from '~/common/EmptyState/EmptyState';
import {Text} from '~/common/Text/Text';
import {useChild} from '~/hooks/useChild';
import {useLayout} from '~/hooks/useLayout';
import {t} from '~/localization';
import {tones} from '~/theme';

import {OptionsTile} from './OptionsTile';
import {SkillPicker} from './SkillPicker';
import {StartPanel} from './StartPanel';
import {styles} from './styles';
import {useSetup} from './useSetup';

const SESSION_TYPES = ['teaching', 'baseline', 'maintenance'];

const TypePicker = ({sessionType, dueCount, onChange}) => {
  const child = useChild();
  const {isTablet} = useLayout();
  const options = SESSION_TYPES.map(type => ({
    value: type,
    label:
      type === 'maintenance' && dueCount > 0
        ? t('sessionSetup.maintenanceDue', {count: dueCount})
        : t(`sessionSetup.types.${type}`),
  }));
  return (
    <View style={styles.field}>
      <ChipGroup
        isJustified={!isTablet}
        label={t('sessionSetup.type')}
        options={options}
        value={sessionType}
        onChange={onChange}
      />
      <Text variant="caption">
        {t(`sessionSetup.typeHints.${sessionType}`, {name: child.firstName})}
      </Text>
    </View>
  );
};

export const SetupForm = ({program, sessionType, onChangeType}) => {
  const {gutter, hasTwoPanes} = useLayout();
  const setup = useSetup(program, sessionType);
  const optionsTile = (
    <OptionsTile
      sessionType={sessionType}
      options={setup.options}
      onChange={setup.changeOptions}
    />
  );

  return (
    <View style={[styles.flexible, hasTwoPanes && styles.twoPanes]}>
      <FlatList
        data={setup.skills}
        keyExtractor={({skill}) => skill.id}
        windowSize={5}
        style={styles.flexible}
        contentContainerStyle={[styles.list, {paddingHorizontal: gutter}]}
        ListHeaderComponent={
          <TypePicker
            sessionType={sessionType}
            dueCount={setup.dueCount}
            onChange={onChangeType}
          />
        }
        ListEmptyComponent={
          <EmptyState
            icon={CalendarCheck}
            tone={tones.green}
            title={t('sessionSetup.noMasteredTitle')}
            message={t('sessionSetup.noMasteredMessage')}
          />
        }
        ListFooterComponent={hasTwoPanes ? null : optionsTile}
        renderItem={({item}) => (
          <SkillPicker
            entry={item}
            maintenanceByCardId={setup.maintenanceByCardId}
            onToggle={() => setup.toggleSkill(item.skill.id)}
            onSelectCards={cardIds => setup.selectCards(item.skill.id, cardIds)}
          />
        )}
      />
      <View
        style={
          hasTwoPanes
            ? [styles.sidePane, {marginRight: gutter, marginBottom: gutter}]
            : [styles.footer, {paddingHorizontal: gutter}]
        }>
        {hasTwoPanes && <ScrollView>{optionsTile}</ScrollView>}
        <StartPanel sessionType={sessionType} setup={setup} />
      </View>
    </View>
  );
};
