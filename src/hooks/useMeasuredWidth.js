import {useState} from 'react';

/** Returns [width, onLayout] for a view. `width` is 0 until the first layout, and is kept while the view is hidden. */
export const useMeasuredWidth = () => {
  const [width, setWidth] = useState(0);
  const onLayout = ({nativeEvent: {layout}}) =>
    setWidth(previousWidth => layout.width || previousWidth);
  return [width, onLayout];
};
