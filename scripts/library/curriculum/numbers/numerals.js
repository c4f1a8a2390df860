const {capitalize, range} = require('lodash');

const {
  addResponseModeNote,
  parseCards,
  splitWords,
} = require('../../skillTables');

const NUMBER_WORDS = splitWords(
  'zero one two three four five six seven eight nine ten',
);

const createFindingCards = numbers =>
  numbers.map(String).map(numeral => ({
    key: numeral,
    sdText: `Touch the number ${numeral}.`,
    targetResponse: numeral,
    displayText: numeral,
  }));

const createNamingCards = numbers =>
  createFindingCards(numbers).map(card => ({
    ...card,
    sdText: 'What number is this?',
  }));

/** Parses `sequences` such as '1 2 ? 4', which count by `step`. */
const createMissingNumberCards = (sequences, step = 1) =>
  sequences.map(splitWords).map(terms => {
    const blankIndex = terms.indexOf('?');
    const answer =
      blankIndex === 0
        ? Number(terms[1]) - step
        : Number(terms[blankIndex - 1]) + step;
    return {
      key: `${answer}-by-${step}`,
      sdText: 'What number is missing?',
      targetResponse: String(answer),
      displayText: terms.join(', ').replace('?', '__'),
    };
  });

const findingSkills = [
  {
    id: 'numbers-find-1-10',
    name: 'Find numbers 1 to 10',
    level: 1,
    description:
      'Start with 1, 2 and 3. Point to the right number as a prompt, then wait longer before pointing. Teach 6 and 9 at different times, since they look alike.',
    cards: createFindingCards(range(1, 11)),
  },
  {
    id: 'numbers-find-11-20',
    name: 'Find numbers 11 to 20',
    level: 2,
    description:
      'Say the start of the word clearly, as in “FOUR-teen.” Eleven, twelve, thirteen and fifteen give few clues in their names and may take longer.',
    cards: createFindingCards(range(11, 21)),
  },
  {
    id: 'numbers-find-two-digit',
    name: 'Find two-digit numbers that look alike',
    level: 3,
    description:
      'These use the same digits in a different order. Say the number slowly and point out that the tens come first.',
    cards: createFindingCards([23, 32, 24, 42, 36, 63, 45, 54, 57, 75, 68, 86]),
  },
].map(skill => ({...skill, presentation: 'choice'}));

const namingSkills = [
  {
    id: 'numbers-name-1-10',
    name: 'Name numbers 1 to 10',
    level: 1,
    description:
      'Teach a few at a time and mix their order, so that your child reads the number instead of counting along. Look for the same numbers on doors, clocks and elevators.',
    cards: createNamingCards(range(1, 11)),
  },
  {
    id: 'numbers-name-11-20',
    name: 'Name numbers 11 to 20',
    level: 2,
    description:
      'If your child reads the digits one by one, say the whole number for them to repeat. Mix in numbers that they already know.',
    cards: createNamingCards(range(11, 21)),
  },
  {
    id: 'numbers-name-tens',
    name: 'Name the tens to 100',
    level: 3,
    description:
      'Count by tens down a hundred chart first. Stress the ending, so that “sixty” does not turn into “sixteen.”',
    cards: createNamingCards(range(30, 101, 10)),
  },
  {
    id: 'numbers-name-two-digit',
    name: 'Name two-digit numbers',
    level: 3,
    description:
      'Teach the tens first. Cover the second digit and say the tens word, then uncover it and add the ones: “forty... seven.”',
    cards: createNamingCards([22, 25, 34, 38, 41, 47, 53, 66, 72, 79, 85, 98]),
  },
  {
    id: 'numbers-words',
    name: 'Read number words',
    level: 3,
    description:
      'Pair each word with its numeral on paper, then take the numeral away. Holding up that many fingers also shows that your child read the word.',
    cards: NUMBER_WORDS.map(word => ({
      key: word,
      sdText: 'Read this number word.',
      targetResponse: capitalize(word),
      displayText: word,
    })),
  },
  {
    id: 'numbers-aloud',
    name: 'Count in order',
    level: 1,
    presentation: 'instruction',
    description:
      'Count stairs, claps and swings together, then drop your voice so that your child carries on alone. Touching numbers in order on a number line also counts.',
    cards: parseCards(`
  3 | Count to three. | Counts to 3
  5 | Count to five. | Counts to 5
  10 | Count to ten. | Counts to 10
  15 | Count to fifteen. | Counts to 15
  20 | Count to twenty. | Counts to 20
`),
  },
  {
    id: 'numbers-after-before',
    name: 'Tell the number after or before',
    level: 2,
    presentation: 'instruction',
    description:
      'Use a number line and hop one step with a finger. Teach “after” until it is easy before you add “before.”',
    cards: [
      ...[1, 2, 4, 6, 7, 9].map(number => ({
        key: `after-${number}`,
        sdText: `What number comes right after ${number}?`,
        targetResponse: `${number + 1} (after ${number})`,
      })),
      ...[2, 3, 5, 7, 8, 10].map(number => ({
        key: `before-${number}`,
        sdText: `What number comes right before ${number}?`,
        targetResponse: `${number - 1} (before ${number})`,
      })),
    ],
  },
  {
    id: 'numbers-missing',
    name: 'Find the missing number',
    level: 2,
    description:
      'Read the row aloud together and pause at the blank. A blank at the start is hardest, so count from a lower number as a prompt.',
    cards: createMissingNumberCards([
      '1 2 ?',
      '3 4 ?',
      '7 8 ?',
      '1 ? 3',
      '5 ? 7',
      '6 ? 8',
      '10 ? 12',
      '11 12 ?',
      '16 ? 18',
      '? 5 6',
      '? 9 10',
      '? 16 17',
    ]),
  },
  {
    id: 'numbers-skip-counting',
    name: 'Count by tens, fives and twos',
    level: 3,
    description:
      'Tell your child what you are counting by, and chant the row together. Pairs of socks, hands and stacks of ten blocks show what the jumps mean.',
    cards: [
      ...createMissingNumberCards(
        ['10 20 30 ?', '40 50 60 ?', '70 80 ? 100'],
        10,
      ),
      ...createMissingNumberCards(['5 10 15 ?', '15 20 ? 30', '30 35 40 ?'], 5),
      ...createMissingNumberCards(['2 4 6 8 ?', '8 10 12 ?', '14 16 ? 20'], 2),
    ],
  },
].map(addResponseModeNote);

module.exports = [
  ...findingSkills,
  ...namingSkills,
  {
    id: 'numbers-write',
    name: 'Write numbers 0 to 10',
    level: 3,
    presentation: 'instruction',
    description:
      'Go from tracing to copying to writing from memory, with a dot to show where to start. Reversed numbers are common at first. Typing the number counts if handwriting is hard.',
    cards: range(11).map(number => ({
      key: String(number),
      sdText: `Write the number ${number}.`,
      targetResponse: `Writes ${number}`,
    })),
  },
];
