import {useCallback, useMemo, useState} from 'react';
import Animated, {useAnimatedRef} from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import {Button} from '~/common/Button/Button';
import {useCommand} from '~/hooks/useCommand';
import {t} from '~/localization';
import {moveCard} from '~/store/program/programActions';

import {CardRow} from './CardRow';
import {styles} from './styles';

// The sortable grid is not virtualized, so a long skill is shown a page at a time.
const PAGE_SIZE = 30;

const getItemKey = ({card}) => card.id;

/** The `items` of `useCardItems`. With `isSortable` they are all of the skill's cards, and each has a drag handle. */
export const CardList = ({items, isSortable, header, onOpen}) => {
  const scrollRef = useAnimatedRef();
  const [storeMove] = useCommand(moveCard);
  const [failedMoveCount, setFailedMoveCount] = useState(0);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const visibleItems = useMemo(
    () => items.slice(0, visibleCount),
    [items, visibleCount],
  );
  const hiddenCount = items.length - visibleItems.length;

  const renderItem = useCallback(
    ({item}) => <CardRow {...item} hasHandle={isSortable} onOpen={onOpen} />,
    [isSortable, onOpen],
  );
  const saveDrop = async ({key, toIndex}) => {
    const {isSuccess} = await storeMove({cardId: key, toIndex});
    if (!isSuccess) {
      setFailedMoveCount(count => count + 1);
    }
  };

  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.list}>
      {header}
      <Sortable.Grid
        // The grid keeps the dropped order, so a failed save remounts it in the stored one.
        key={`${isSortable}/${failedMoveCount}`}
        customHandle
        data={visibleItems}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        sortEnabled={isSortable}
        scrollableRef={scrollRef}
        dragActivationDelay={0}
        // Only the handle starts a drag, so a fast first movement must not cancel it.
        dragActivationFailOffset={Infinity}
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        itemEntering={null}
        itemExiting={null}
        overDrag="vertical"
        onDragEnd={saveDrop}
      />
      {hiddenCount > 0 && (
        <Button
          variant="link"
          label={t('skillDetail.showMore', {
            count: Math.min(hiddenCount, PAGE_SIZE),
          })}
          style={styles.showMore}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Animated.ScrollView>
  );
};
