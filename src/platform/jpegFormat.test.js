import {fitWithinEdge} from './jpegFormat';

describe('fitWithinEdge', () => {
  it.each([
    ['scales a landscape photo', [4000, 3000], [1600, 1200]],
    ['scales a portrait photo', [3000, 4000], [1200, 1600]],
    ['keeps a small picture', [300, 200], [300, 200]],
    ['keeps one pixel of a thin strip', [10000, 1], [1600, 1]],
  ])('%s', (name, [width, height], [expectedWidth, expectedHeight]) => {
    expect(fitWithinEdge({width, height}, 1600)).toEqual({
      width: expectedWidth,
      height: expectedHeight,
    });
  });
});
