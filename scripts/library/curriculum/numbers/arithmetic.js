const {range} = require('lodash');

const {
  FRACTIONS,
  getFractionPictureNames,
} = require('../../drawings/fractions');
const {formatQuantity, getObjectWord} = require('../../drawings/objects');
const {
  ADDITIONS,
  SUBTRACTIONS,
  getAdditionPictureName,
  getSubtractionPictureName,
} = require('../../drawings/quantities');
const {
  addResponseModeNote,
  parseCards,
  splitWords,
} = require('../../skillTables');

const OPERATORS = {
  '+': {word: 'plus', symbol: '+', calculate: (left, right) => left + right},
  '-': {word: 'minus', symbol: '−', calculate: (left, right) => left - right},
};

/** Parses space-separated `expressions` such as '2+3 5-1'. */
const parseEquationCards = expressions =>
  splitWords(expressions).map(expression => {
    const [left, operator, right] = expression.split(/([+-])/);
    const {word, symbol, calculate} = OPERATORS[operator];
    return {
      key: `${left}-${word}-${right}`,
      sdText: `What is ${left} ${word} ${right}?`,
      targetResponse: String(calculate(Number(left), Number(right))),
      displayText: `${left} ${symbol} ${right}`,
    };
  });

module.exports = [
  {
    id: 'numbers-add-pictures',
    name: 'Add with pictures',
    level: 2,
    description:
      'Count each group, then count everything together. Say the whole sum afterward: “Two and one make three.” Later, show how to count on from the first group.',
    cards: ADDITIONS.map(([objectId, left, right]) => ({
      key: objectId,
      sdText: `${formatQuantity(left, objectId)} and ${right} more. How many in all?`,
      targetResponse: formatQuantity(left + right, objectId),
      imageRefs: [getAdditionPictureName([objectId, left, right])],
    })),
  },
  {
    id: 'numbers-subtract-pictures',
    name: 'Take away with pictures',
    level: 3,
    description:
      'Explain that the crossed-out ones are gone. Cover them with your hand as a prompt, and count what is left. Acting it out with snacks makes the idea clear.',
    cards: SUBTRACTIONS.map(([objectId, total, removedCount]) => ({
      key: objectId,
      sdText: `Start with ${total} ${getObjectWord(objectId, total)} and take away ${removedCount}. How many are left?`,
      targetResponse: formatQuantity(total - removedCount, objectId),
      imageRefs: [getSubtractionPictureName([objectId, total, removedCount])],
    })),
  },
  {
    id: 'numbers-add-to-5',
    name: 'Add up to 5',
    level: 3,
    description:
      'Teach this after adding with pictures. Fingers and blocks are fair tools, and an answer found with them is independent.',
    cards: parseEquationCards(
      '1+1 2+1 3+1 4+1 1+2 2+2 3+2 1+3 2+3 1+4 3+0 0+5',
    ),
  },
  {
    id: 'numbers-add-to-10',
    name: 'Add up to 10',
    level: 3,
    description:
      'Show how to start from the larger number and count on. Fingers and a number line are fair tools.',
    cards: parseEquationCards(
      '5+1 7+1 9+1 4+2 6+2 2+7 3+3 4+3 5+3 4+4 5+4 5+5 3+7 6+4',
    ),
  },
  {
    id: 'numbers-subtract-to-5',
    name: 'Subtract within 5',
    level: 3,
    description:
      'Hold up the first number on your fingers, and fold down the second. Say “take away” along with “minus” until the word is familiar.',
    cards: parseEquationCards(
      '2-1 3-1 4-1 5-1 3-2 4-2 5-2 4-3 5-3 5-4 3-3 4-0',
    ),
  },
  {
    id: 'numbers-subtract-to-10',
    name: 'Subtract within 10',
    level: 3,
    description:
      'Count back on a number line, or take blocks away from a row. Once it is easy, mix it with adding so that your child checks the sign.',
    cards: parseEquationCards(
      '6-1 8-1 10-1 7-2 9-2 6-3 8-3 8-4 9-4 10-5 7-5 10-7',
    ),
  },
  {
    id: 'numbers-make-ten',
    name: 'Make ten',
    level: 3,
    description:
      'Count the empty boxes to find how many more are needed, then say the pair together: “Seven and three make ten.”',
    cards: range(9, 0).map(count => ({
      key: String(count),
      sdText: 'How many more dots do we need to make 10?',
      targetResponse: `${10 - count} more`,
      imageRefs: [`frame_${count}`],
    })),
  },
  {
    id: 'numbers-stories',
    name: 'Solve number stories',
    level: 3,
    presentation: 'instruction',
    description:
      'Read the story slowly, and let your child act it out with blocks or fingers. As a prompt, ask whether there will be more or fewer at the end.',
    cards: parseCards(`
  cars | You have 2 cars and get 1 more. How many cars do you have? | 3 cars
  crackers | You have 3 crackers and eat 1. How many are left? | 2 crackers
  birds | There are 2 birds in a tree, and 2 more land. How many birds are there now? | 4 birds
  balloons | You have 5 balloons, and 2 pop. How many are left? | 3 balloons
  blocks | You have 4 red blocks and 2 blue blocks. How many blocks do you have in all? | 6 blocks
  frogs | There are 6 frogs on a log, and 1 hops away. How many are left? | 5 frogs
  stickers | I have 5 stickers and you have 3. How many do we have together? | 8 stickers
  grapes | You have 4 grapes and eat all 4. How many are left? | No grapes
  share | We share 4 cookies equally between the two of us. How many do you get? | 2 cookies
  plates | There are 5 people and only 3 plates. How many more plates do we need? | 2 plates
`),
  },
  {
    id: 'numbers-fractions',
    name: 'Name halves, thirds and fourths',
    level: 3,
    description:
      'Count all the equal parts first, then the blue ones. Cutting a sandwich or folding paper shows the same idea. “Quarter” is also correct for “fourth.”',
    cards: FRACTIONS.map(fraction => ({
      key: `${fraction.shadedCount}-of-${fraction.partCount}`,
      sdText: 'What fraction is blue?',
      targetResponse: fraction.name,
      imageRefs: getFractionPictureNames(fraction),
    })),
  },
  {
    id: 'numbers-coins',
    name: 'Know coins and their values',
    level: 3,
    presentation: 'instruction',
    description:
      'Use real US coins, and show both sides. Teach the names before the values. Stay close and put the coins away afterward, since they are a choking hazard.',
    cards: parseCards(`
  penny | What is this coin called? (Show a penny.) | Penny
  quarter | What is this coin called? (Show a quarter.) | Quarter
  nickel | What is this coin called? (Show a nickel.) | Nickel
  dime | What is this coin called? (Show a dime.) | Dime
  penny-value | How much is a penny worth? | 1 cent
  nickel-value | How much is a nickel worth? | 5 cents
  dime-value | How much is a dime worth? | 10 cents
  quarter-value | How much is a quarter worth? | 25 cents
  dimes | How much is this? (Show three dimes.) | 30 cents
  mixed | How much is this? (Show a nickel and two pennies.) | 7 cents
`),
  },
].map(addResponseModeNote);
