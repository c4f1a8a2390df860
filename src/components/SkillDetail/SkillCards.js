import {useNavigation, useRoute} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';

import {ChipGroup} from '~/common/Chip/ChipGroup';
import {CardFan} from '~/common/EmptyState/CardFan';
import {EmptyState} from '~/common/EmptyState/EmptyState';
import {TeachingNotes} from '~/common/TeachingNotes/TeachingNotes';
import {useLayout} from '~/hooks/useLayout';
import {t} from '~/localization';
import {STATUSES} from '~/services/constants';
import {countCardsByStatus} from '~/services/program';

import {CardList} from './CardList';
import {CardMenu} from './CardMenu';
import {AddCardButtons} from './SkillActions';
import {styles, TILE_PADDING} from './styles';
import {useCardItems} from './useCardItems';

const createFilterOption = (value, label, count) => ({
  value,
  label: t('skillDetail.filterOption', {label, count}),
});

const listFilterOptions = cards => {
  const counts = countCardsByStatus(cards);
  return [
    createFilterOption(null, t('common.all'), cards.length),
    ...STATUSES.filter(status => counts[status] > 0).map(status =>
      createFilterOption(
        status,
        t(`teaching.statuses.${status}`),
        counts[status],
      ),
    ),
  ];
};

/** A skill's status filter, its cards with their menu, and the buttons that add cards. The param `cardId` opens a menu. */
export const SkillCards = ({skill, cards, isAddPrimary = false}) => {
  'use memo';

  const navigation = useNavigation();
  const {params} = useRoute();
  const {isTablet} = useLayout();
  const items = useCardItems(skill, cards);
  const [chosenStatus, setChosenStatus] = useState(null);
  const [pressedCardId, setPressedCardId] = useState(null);
  const menuCardId = pressedCardId ?? params?.cardId;

  // The filter lapses when its last card changes status.
  const status = cards.some(card => card.status === chosenStatus)
    ? chosenStatus
    : null;
  const menuIndex = cards.findIndex(card => card.id === menuCardId);

  const closeMenu = () => {
    setPressedCardId(null);
    if (params?.cardId) {
      navigation.setParams({cardId: undefined});
    }
  };

  return (
    <>
      {cards.length === 0 ? (
        <EmptyState
          illustration={<CardFan cardWidth={72} />}
          title={t('skillDetail.emptyTitle')}
          message={t('skillDetail.emptyMessage')}
        />
      ) : (
        <>
          <View style={[styles.filter, isTablet && styles.wrappingFilter]}>
            <ChipGroup
              isScrollable={!isTablet}
              label={t('skillDetail.filter')}
              options={listFilterOptions(cards)}
              value={status}
              inset={TILE_PADDING}
              onChange={setChosenStatus}
            />
          </View>
          <CardList
            items={items.filter(({card}) => !status || card.status === status)}
            isSortable={status === null}
            header={
              skill.description && <TeachingNotes text={skill.description} />
            }
            onOpen={setPressedCardId}
          />
        </>
      )}
      <AddCardButtons
        skill={skill}
        cardCount={cards.length}
        isPrimary={isAddPrimary}
      />
      {menuIndex >= 0 && (
        <CardMenu
          {...items[menuIndex]}
          index={menuIndex}
          cardCount={cards.length}
          onClose={closeMenu}
        />
      )}
    </>
  );
};
