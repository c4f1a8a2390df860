import maxBy from 'lodash/maxBy';

const MAX_TILE_SIZE = 380;

/** Returns the arrangement with the largest tiles: one row, or two columns. */
export const getGrid = (stimulus, {width, height}) => {
  const optionCount = stimulus.options.length;
  const gap = Math.min(width, height) * 0.04;
  const fitTiles = (length, count) => (length - gap * (count + 1)) / count;
  const grids = [optionCount, 2].map(columnCount => {
    const rowCount =
      Math.ceil(optionCount / columnCount) + (stimulus.sample ? 1 : 0);
    const tileSize = Math.min(
      MAX_TILE_SIZE,
      fitTiles(width, columnCount),
      fitTiles(height, rowCount),
    );
    return {columnCount, gap, tileSize};
  });
  return maxBy(grids, 'tileSize');
};
