import {memo} from 'react';
import Svg, {Line, Path, Text} from 'react-native-svg';

import {fonts} from '~/theme';

const SHAPE_COMPONENTS = {line: Line, path: Path};

const renderShape = ({type, text, ...attributes}, index) => {
  if (type === 'text') {
    return (
      <Text key={index} fontFamily={fonts.regular} {...attributes}>
        {text}
      </Text>
    );
  }
  const Shape = SHAPE_COMPONENTS[type];
  return <Shape key={index} {...attributes} />;
};

export const Shapes = memo(({shapes, width, height}) => (
  <Svg width={width} height={height}>
    {shapes.map(renderShape)}
  </Svg>
));
