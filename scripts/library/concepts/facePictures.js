const {createAvatar} = require('@dicebear/core');
const openPeeps = require('@dicebear/open-peeps');

const SKIN_COLORS = ['ae5d29', 'ffdbb4', 'd08b5b', '8d6248', 'edb98a'];
// No hairstyle may cover the eyebrows.
const HAIRSTYLES = ['short1', 'cornrows', 'afro', 'buns', 'short4', 'bun'];

// Each expression is drawn on different people, so that hair and skin color
// never predict the answer.
const EXPRESSIONS = {
  happy: ['smile', 'calm', 'smile'],
  sad: ['solemn', 'solemn', 'solemn'],
  angry: ['veryAngry', 'veryAngry', 'veryAngry'],
  scared: ['hectic', 'hectic'],
};

const drawFace = (expression, personIndex) =>
  createAvatar(openPeeps, {
    seed: String(personIndex),
    face: [expression],
    head: [HAIRSTYLES[personIndex % HAIRSTYLES.length]],
    skinColor: [SKIN_COLORS[personIndex % SKIN_COLORS.length]],
    accessoriesProbability: 0,
    facialHairProbability: 0,
    maskProbability: 0,
  }).toString();

module.exports = Object.entries(EXPRESSIONS)
  .flatMap(([conceptId, expressions]) =>
    expressions.map((expression, index) => ({conceptId, expression, index})),
  )
  .map(({conceptId, expression, index}, personIndex) => ({
    conceptId,
    variant: `peeps${index + 1}`,
    source: 'open-peeps',
    layout: 'trimmed',
    render: () => drawFace(expression, personIndex),
  }));
