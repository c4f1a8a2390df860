import {useState} from 'react';
import {View} from 'react-native';

import {Button} from '~/common/Button/Button';
import {formatPointDate, formatPointValue} from '~/common/Chart/formatGraph';
import {Text} from '~/common/Text/Text';
import {t} from '~/localization';

import {styles} from './styles';

const INITIAL_ROW_COUNT = 7;
const PAGE_ROW_COUNT = 30;

const Row = ({cells, cellRole = 'cell', variant = 'body'}) => (
  <View role="row" style={styles.tableRow}>
    {cells.map((cell, index) => (
      <View key={index} role={cellRole} style={styles.tableCell}>
        <Text variant={variant}>{cell}</Text>
      </View>
    ))}
  </View>
);

/** The points of `graph`, newest first. */
export const GraphTable = ({graph: {points, metric}}) => {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const metricName = t(`graphs.metrics.${metric}`);
  return (
    <>
      <View role="table" aria-label={metricName}>
        <Row
          cellRole="columnheader"
          variant="strong"
          cells={[t('graphs.date'), metricName]}
        />
        {points
          .slice(-rowCount)
          .reverse()
          .map(point => (
            <Row
              key={point.localDate}
              cells={[formatPointDate(point), formatPointValue(point, metric)]}
            />
          ))}
      </View>
      {points.length > rowCount && (
        <Button
          variant="link"
          label={t('graphs.showEarlier')}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </>
  );
};
