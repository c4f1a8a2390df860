import {useMemo} from 'react';
import {View} from 'react-native';

import {useMeasuredWidth} from '~/hooks/useMeasuredWidth';

import {layOutPreview} from './chartLayout';
import {Shapes} from './Shapes';
import {styles} from './styles';

/** A decorative miniature of `graph`, without axes. */
export const ChartPreview = ({graph, height}) => {
  const [width, onLayout] = useMeasuredWidth();
  const shapes = useMemo(
    () => (width > 0 ? layOutPreview(graph, {width, height}) : []),
    [graph, width, height],
  );
  return (
    <View aria-hidden style={{height}} onLayout={onLayout}>
      <View style={styles.drawing}>
        <Shapes shapes={shapes} width={width} height={height} />
      </View>
    </View>
  );
};
