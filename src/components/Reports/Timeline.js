import {useMemo} from 'react';
import {FlatList, View} from 'react-native';

import {Heading, Text} from '~/common/Text/Text';

import {EventRow} from './EventRow';
import {styles} from './styles';
import {createTimelineRows} from './timelineRows';

const INITIAL_ROW_COUNT = 12;
const WINDOW_SIZE = 7;

const HeadingRow = ({title, detail, time}) => (
  <View style={styles.headingRow}>
    <Heading>{title}</Heading>
    {time && (
      <Text variant="caption" style={styles.shrink}>
        {detail ? `${detail} · ${time}` : time}
      </Text>
    )}
  </View>
);

/** The day's events as one virtualized tile. Other props go to the FlatList. */
export const Timeline = ({events, showsUtcOffsets, onSelect, ...listProps}) => {
  const rows = useMemo(() => createTimelineRows(events), [events]);

  const renderRow = ({item, index}) => (
    <View
      style={[
        styles.cell,
        index === 0 && styles.firstCell,
        index === rows.length - 1 && styles.lastCell,
      ]}>
      {item.heading ? (
        <HeadingRow {...item.heading} />
      ) : (
        <EventRow
          event={item.event}
          showsUtcOffset={showsUtcOffsets}
          onSelect={onSelect}
        />
      )}
    </View>
  );

  return (
    <FlatList
      data={rows}
      renderItem={renderRow}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      {...listProps}
    />
  );
};
