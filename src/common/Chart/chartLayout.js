import {createChartScales} from './chartScales';
import {createGuideShapes} from './guideShapes';
import {createSeriesShapes} from './seriesShapes';

const MARGINS = {left: 42, right: 26, top: 28, bottom: 30};
const PREVIEW_MARGIN = 5;

/**
 * Lays out `graph` as SVG shapes ({type, text?, ...attributes}), which the screen and the PDF both draw.
 * Returns {shapes, scales}.
 */
export const layOutChart = (graph, {width, height}) => {
  const scales = createChartScales(graph, {
    left: MARGINS.left,
    right: width - MARGINS.right,
    top: MARGINS.top,
    bottom: height - MARGINS.bottom,
  });
  return {
    scales,
    shapes: [
      ...createGuideShapes(graph, scales),
      ...createSeriesShapes(graph, scales),
    ],
  };
};

/** Returns the shapes of the data alone, for a tile. */
export const layOutPreview = (graph, {width, height}) =>
  createSeriesShapes(
    graph,
    createChartScales(graph, {
      left: PREVIEW_MARGIN,
      right: width - PREVIEW_MARGIN,
      top: PREVIEW_MARGIN,
      bottom: height - PREVIEW_MARGIN,
    }),
  );
