const {partition} = require('lodash');

const drawings = require('./index');

const getDrawingNames = matches => matches.map(drawing => drawing.name);

const hasNestedIcon = drawing => drawing.render().lastIndexOf('<svg') > 0;

test('credits Noto Emoji for exactly the drawings that embed an icon', () => {
  const [compositions, originals] = partition(drawings, {source: 'noto'});

  expect(getDrawingNames(originals.filter(hasNestedIcon))).toEqual([]);
  expect(
    getDrawingNames(compositions.filter(drawing => !hasNestedIcon(drawing))),
  ).toEqual([]);
});

test('draws text as outlines, so no picture depends on a system font', () => {
  const matches = drawings.filter(drawing =>
    drawing.render().includes('<text'),
  );

  expect(getDrawingNames(matches)).toEqual([]);
});

test('leaves no missing coordinate or color in any picture', () => {
  const matches = drawings.filter(drawing =>
    /NaN|undefined/.test(drawing.render()),
  );

  expect(getDrawingNames(matches)).toEqual([]);
});
