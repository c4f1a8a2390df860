const {lowerCase, times, upperFirst} = require('lodash');

const {parseTable, splitWords} = require('../skillTables');
const {drawObject, getObjectWord} = require('./objects');
const {arrangeRow, defineComposition, positionFigure} = require('./svg');

const drawQuadrants = objectIds =>
  objectIds.map((objectId, index) =>
    positionFigure(
      drawObject(objectId),
      34 + (index % 2) * 60,
      34 + Math.floor(index / 2) * 60,
      48,
    ),
  );

/** Inserts `outlierId` among three `memberIds`; `rowIndex` rotates it through the four quadrants. */
const insertOutlier = (memberIds, outlierId, rowIndex) =>
  memberIds.toSpliced([2, 1, 3, 0][rowIndex % 4], 0, outlierId);

const PAIRS = parseTable(`
  apple | apple
  car | banana
  dog | dog
  shoe | fish
  star | star
  ball | chair
  bus | bus
  flower | flower
  cat | rabbit
  cookie | cookie
  apple | strawberry
  cow | horse
`).map(objectIds => ({objectIds, pictureName: `pair_${objectIds.join('_')}`}));

const ODD_ONE_SETS = parseTable(`
  apple | car
  duck | ball
  star | shoe
  fish | cookie
  flower | drum
  cat | dog
  car | bus
  bee | ladybug
  orange | apple
  sheep | cow
`).map(([memberId, outlierId]) => ({
  memberId,
  outlierId,
  pictureName: `pair_odd_${memberId}_${outlierId}`,
}));

// Columns: id, four members, an object outside the category.
const CATEGORIES = parseTable(`
  animals | dog cow elephant rabbit | car
  fruits | apple banana grapes strawberry | shoe
  clothes | shirt pants dress socks | pizza
  vehicles | car bus airplane train | cat
  toys | teddy_bear blocks kite stacking_rings | broccoli
  vegetables | carrot broccoli corn potato | ball
  furniture | chair bed table dresser | fish
  instruments | drum guitar trumpet violin | apple
  tools | hammer screwdriver wrench saw | cupcake
  bugs | ant bee ladybug butterfly | bus
  school_supplies | pencil scissors glue crayon | duck
  sea_animals | whale octopus crab dolphin | horse
`).map(([id, members, outlierId]) => ({
  id,
  name: lowerCase(id),
  outlierId,
  memberIds: splitWords(members),
  pictureName: `group_${id}`,
  outlierPictureName: `group_${id}_with_${outlierId}`,
}));

const drawings = [
  ...PAIRS.map(({objectIds: [firstId, secondId], pictureName}) =>
    defineComposition(
      pictureName,
      firstId === secondId
        ? `Same: two ${getObjectWord(firstId, 2)}`
        : `Different: ${firstId} and ${secondId}`,
      () =>
        arrangeRow([firstId, secondId].map(drawObject), {
          y: 64,
          pitch: 62,
          size: 52,
        }),
    ),
  ),
  ...ODD_ONE_SETS.map(({memberId, outlierId, pictureName}, index) =>
    defineComposition(
      pictureName,
      `Three ${getObjectWord(memberId, 3)} and one ${outlierId}`,
      () =>
        drawQuadrants(
          insertOutlier(
            times(3, () => memberId),
            outlierId,
            index,
          ),
        ),
    ),
  ),
  ...CATEGORIES.flatMap(
    ({name, memberIds, outlierId, pictureName, outlierPictureName}, index) => [
      defineComposition(pictureName, upperFirst(name), () =>
        drawQuadrants(memberIds),
      ),
      defineComposition(
        outlierPictureName,
        `${upperFirst(name)} and one ${outlierId}`,
        () =>
          drawQuadrants(insertOutlier(memberIds.slice(0, 3), outlierId, index)),
      ),
    ],
  ),
];

module.exports = {CATEGORIES, ODD_ONE_SETS, PAIRS, drawings};
