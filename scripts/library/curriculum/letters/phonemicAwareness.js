const {capitalize} = require('lodash');

const {parseTable} = require('../../skillTables');

/** Parses rows of `word | targetResponse`; `createInstruction` receives the word. */
const parseWordCards = (createInstruction, table) =>
  parseTable(table).map(([word, targetResponse]) => ({
    key: word,
    sdText: createInstruction(word),
    targetResponse,
  }));

module.exports = [
  {
    id: 'letters-first-sounds',
    name: 'Hear the first sound in a word',
    level: 2,
    description:
      'Stretch or repeat the first sound as a prompt: “sssun,” “b-b-ball.” Then say the word normally. Making the sound or pointing to its letter both count.',
    cards: parseWordCards(
      word => `What is the first sound in “${word}”?`,
      `
  sun | /s/
  milk | /m/
  fish | /f/
  nose | /n/
  leg | /l/
  red | /r/
  zoo | /z/
  ball | /b/
  top | /t/
  dog | /d/
  pig | /p/
  hat | /h/
`,
    ),
  },
  {
    id: 'letters-syllables',
    name: 'Clap the syllables in a word',
    level: 2,
    description:
      'Say the word slowly and clap once for each beat together. Then let your child try alone. Taps, stomps or drumbeats work just as well.',
    cards: parseWordCards(
      word => `Clap the beats in “${word}.”`,
      `
  cat | 1 clap: cat
  baby | 2 claps: ba-by
  bus | 1 clap: bus
  pizza | 2 claps: piz-za
  banana | 3 claps: ba-nan-a
  rainbow | 2 claps: rain-bow
  tree | 1 clap: tree
  elephant | 3 claps: el-e-phant
  dinosaur | 3 claps: di-no-saur
  watermelon | 4 claps: wa-ter-mel-on
`,
    ),
  },
  {
    id: 'letters-rhymes',
    name: 'Make a rhyme',
    level: 3,
    description:
      'Read rhyming books first, and point out that the words end the same way. Offer two choices as a prompt. Any rhyme counts, even a made-up word, whether spoken or on a speech device.',
    cards: parseWordCards(
      word => `What rhymes with “${word}”?`,
      `
  cat | Hat, bat or mat
  bee | Tree, see or me
  dog | Log, frog or fog
  sun | Fun, run or bun
  bed | Red, head or fed
  ball | Tall, wall or fall
  cake | Lake, make or snake
  car | Star, far or jar
  bug | Hug, rug or mug
  boat | Coat, goat or float
  king | Ring, sing or wing
  night | Light, kite or bite
`,
    ),
  },
  {
    id: 'letters-blending',
    name: 'Blend sounds into a word',
    level: 3,
    description:
      'Make each sound between the slashes, with a short pause in between. As a prompt, say them again closer together. Saying the word, signing it or selecting it on a device all count.',
    cards: [
      'up',
      'in',
      'sun',
      'man',
      'sit',
      'mop',
      'fan',
      'leg',
      'cup',
      'bed',
      'pig',
      'hot',
    ].map(word => ({
      key: word,
      sdText: `What word is this? ${[...word.replace('c', 'k')].map(sound => `/${sound}/`).join(' ')}`,
      targetResponse: capitalize(word),
    })),
  },
  {
    id: 'letters-last-sounds',
    name: 'Hear the last sound in a word',
    level: 3,
    description:
      'Teach this after first sounds. Slide your finger along the table as you say the word, and tap on the last sound. Making the sound or pointing to its letter both count.',
    cards: parseWordCards(
      word => `What is the last sound in “${word}”?`,
      `
  bus | /s/
  gum | /m/
  leaf | /f/
  pen | /n/
  ball | /l/
  cat | /t/
  cup | /p/
  bed | /d/
  dog | /g/
  book | /k/
`,
    ),
  },
].map(skill => ({...skill, presentation: 'instruction'}));
