const {capitalize} = require('lodash');

const {
  addResponseModeNote,
  parseTable,
  splitWords,
} = require('../../skillTables');

const SHORT_VOWEL_WORDS = {
  a: 'cat hat mat map cap man fan bag dad jam',
  i: 'pig big dig sit hit pin win lip lid six',
  o: 'dog log hot pot mop top hop box fox mom',
  u: 'sun run fun bug hug rug cup bus cut mud',
  e: 'bed red hen pen ten net pet wet leg web',
};

const SIGHT_WORD_SETS = [
  'the and is it in to you we my see go can',
  'he she me like look up on at for no yes play',
  'are was have said come here this that with they do what',
  'where who there one two want from some were your of little',
];

const createReadingCards = words =>
  splitWords(words).map(word => ({
    key: word.toLowerCase(),
    sdText: 'Read this word.',
    targetResponse: capitalize(word.toLowerCase()),
    displayText: word,
  }));

const createFindingCards = words =>
  createReadingCards(words).map(card => ({
    ...card,
    sdText: `Touch the word “${card.key}.”`,
  }));

/** Parses rows of `key | displayText | targetResponse | sdText`; `sdText` defaults to `defaultInstruction`. */
const parseTextCards = (table, defaultInstruction) =>
  parseTable(table).map(
    ([key, displayText, targetResponse, sdText = defaultInstruction]) => ({
      key,
      sdText,
      targetResponse,
      displayText,
    }),
  );

const wordReadingSkills = [
  ...Object.entries(SHORT_VOWEL_WORDS).map(([vowel, words]) => ({
    id: `letters-short-${vowel}`,
    name: `Read short ${vowel} words`,
    level: 2,
    description: `Teach these once your child knows the letter sounds. Point under each letter as you make its sound, then slide your finger and say the word. Every word here has the short ${vowel} sound.`,
    cards: createReadingCards(words),
  })),
  ...SIGHT_WORD_SETS.map((words, index) => ({
    id: `letters-sight-words-${index + 1}`,
    name: `Read common words, set ${index + 1}`,
    level: index < 2 ? 2 : 3,
    description:
      'These words turn up in almost every book. Teach three or four at a time. Sound out the regular parts, point out any surprising part, and use the word in a short sentence.',
    cards: createReadingCards(words),
  })),
  {
    id: 'letters-pair-words',
    name: 'Read words with sh, ch, th and ck',
    level: 3,
    description:
      'Teach the sounds of the letter pairs first. Point to the pair with two fingers to show that it makes one sound, then blend the word.',
    cards: createReadingCards(
      'ship shop fish wish chin chip much lunch thin bath duck sock',
    ),
  },
  {
    id: 'letters-blend-words',
    name: 'Read words with blends',
    level: 3,
    description:
      'Each consonant in these words keeps its own sound. If your child drops one, cover the first or last letter, read what is left, then add the letter back.',
    cards: createReadingCards(
      'step frog flag swim drum clap crab sled hand jump milk nest',
    ),
  },
  {
    id: 'letters-silent-e',
    name: 'Read words with silent e',
    level: 3,
    description:
      'Explain that the e at the end is silent and makes the other vowel say its name. Writing pairs such as “cap” and “cape” shows the change.',
    cards: createReadingCards(
      'cake game cape name bike kite five time home nose rope cube',
    ),
  },
  {
    id: 'letters-vowel-teams',
    name: 'Read words with vowel pairs',
    level: 3,
    description:
      'Have your child find the two letters that work together and say their sound, then read the whole word. Teach one pair at a time.',
    cards: createReadingCards(
      'tree feet sleep rain tail train boat coat soap moon food spoon',
    ),
  },
  {
    id: 'letters-signs',
    name: 'Read words on signs',
    level: 3,
    description:
      'These are in capitals, as they are on most signs. Say what each one tells you to do, and look for it together when you are out.',
    cards: createReadingCards(
      'STOP EXIT OPEN CLOSED PUSH PULL WALK ENTER RESTROOM DANGER',
    ),
  },
  {
    id: 'letters-sentence-questions',
    name: 'Read a sentence and answer',
    level: 3,
    description:
      'Let your child read the sentence, aloud or silently, before you ask the question. Leave it in view. Pointing to the word that answers the question also counts.',
    cards: parseTextCards(`
  hat | The hat is red. | Red | Read this. What color is the hat?
  dog | Sam has a dog. | A dog | Read this. What does Sam have?
  cat | The cat is on the bed. | On the bed | Read this. Where is the cat?
  run | Mom can run fast. | Mom | Read this. Who can run fast?
  bugs | I see six bugs. | Six | Read this. How many bugs are there?
  pig | The pig is in the mud. | In the mud | Read this. Where is the pig?
  frog | The frog can jump. | Jump | Read this. What can the frog do?
  cake | Dad made a cake. | A cake | Read this. What did Dad make?
  sad | Ben is sad. He lost his kite. | He lost his kite | Read this. Why is Ben sad?
  bus | Kim rides the bus to school. | On the bus | Read this. How does Kim get to school?
`),
  },
].map(addResponseModeNote);

module.exports = [
  ...wordReadingSkills,
  {
    id: 'letters-find-words',
    name: 'Find everyday words',
    level: 2,
    presentation: 'choice',
    description:
      'Your child shows reading by touching, so no speech is needed. Point out the first letter as a prompt. Putting the same words on things around your home helps.',
    cards: createFindingCards(
      'mom dad ball cup book home eat help stop more toy water',
    ),
  },
  {
    id: 'letters-find-similar-words',
    name: 'Find words that look alike',
    level: 3,
    presentation: 'choice',
    description:
      'These words differ by only a letter or two, so your child has to check every letter. Say the word slowly, and stress the sound that matters.',
    cards: createFindingCards(
      'cat cap can cut cub cot bat bag big bug bit bus',
    ),
  },
  {
    id: 'letters-read-and-do',
    name: 'Read and follow a direction',
    level: 3,
    description:
      'Do not read the direction aloud. Doing the action shows that your child understood, so no speech is needed. Prompt by pointing to the key word, then by acting it out.',
    cards: parseTextCards(
      `
  clap | Clap. | Claps
  jump | Jump. | Jumps
  wave | Wave. | Waves
  stand | Stand up. | Stands up
  spin | Spin around. | Spins around
  leg | Tap your leg. | Taps leg
  nose | Rub your nose. | Rubs nose
  hands | Put your hands up. | Puts hands up
  book | Get a book. | Gets a book
  two-step | Clap, then stomp. | Claps, then stomps
`,
      'Read this and do what it says.',
    ),
  },
  {
    id: 'letters-spelling',
    name: 'Spell short words',
    level: 3,
    presentation: 'instruction',
    description:
      'Say the word, then stretch out its sounds together. Your child may write, type, use letter tiles or name the letters. Offering only the needed tiles is a good prompt.',
    cards: splitWords(
      'up at cat dog sun bed pig mom dad bus hat red fish stop',
    ).map(word => ({
      key: word,
      sdText: `Spell “${word}.”`,
      targetResponse: [...word].join('-'),
    })),
  },
];
