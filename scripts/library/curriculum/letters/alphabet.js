const {addResponseModeNote, parseTable} = require('../../skillTables');

const ALPHABET_HALVES = [
  {id: 'a-m', label: 'A to M', letters: [...'abcdefghijklm']},
  {id: 'n-z', label: 'N to Z', letters: [...'nopqrstuvwxyz']},
];

const LETTER_SOUND_ROWS = parseTable(`
  m | /m/ as in moon
  s | /s/ as in sun
  a | /a/ as in apple
  t | /t/ as in top
  p | /p/ as in pig
  n | /n/ as in nose
  i | /i/ as in itch
  d | /d/ as in dog
  c | /k/ as in cat
  f | /f/ as in fish
  o | /o/ as in octopus
  g | /g/ as in goat
  h | /h/ as in hat
  b | /b/ as in ball
  l | /l/ as in leaf
  e | /e/ as in egg
  r | /r/ as in rain
  u | /u/ as in up
  k | /k/ as in kite
  j | /j/ as in jump
  w | /w/ as in water
  v | /v/ as in van
  z | /z/ as in zoo
  y | /y/ as in yes
  x | /ks/ as in box
  q | /kw/ as in queen
`);

// C and K share a sound, so they must stay in separate groups: each group is also a choice skill.
const SOUND_GROUPS = [
  LETTER_SOUND_ROWS.slice(0, 13),
  LETTER_SOUND_ROWS.slice(13),
];

const createSoundCards = (rows, sdText) =>
  rows.map(([grapheme, sound]) => ({
    key: grapheme,
    sdText,
    targetResponse: sound,
    displayText: grapheme,
  }));

const createLetterSkills = ({id, label, letters}) => [
  {
    id: `letters-find-uppercase-${id}`,
    name: `Find capital letters ${label}`,
    level: 1,
    presentation: 'choice',
    description:
      "Start with two or three letters that look very different, such as those in your child's name. Point to the right one as a prompt, then wait longer before pointing.",
    cards: letters.map(letter => ({
      key: letter,
      sdText: `Touch the letter ${letter.toUpperCase()}.`,
      targetResponse: `Capital ${letter.toUpperCase()}`,
      displayText: letter.toUpperCase(),
    })),
  },
  addResponseModeNote({
    id: `letters-name-uppercase-${id}`,
    name: `Name capital letters ${label}`,
    level: 1,
    description:
      'Teach a few letters at a time, beginning with ones your child can already find. Say the name for them to repeat, then fade your help. Look for the same letters on signs and boxes.',
    cards: letters.map(letter => ({
      key: letter,
      sdText: 'What letter is this?',
      targetResponse: letter.toUpperCase(),
      displayText: letter.toUpperCase(),
    })),
  }),
  {
    id: `letters-find-lowercase-${id}`,
    name: `Find lowercase letters ${label}`,
    level: 2,
    presentation: 'choice',
    description:
      'Begin with letters that look like their capitals. Teach look-alikes such as b and d, or p and q, weeks apart. Tracing the letter with a finger helps.',
    cards: letters.map(letter => ({
      key: letter,
      sdText: `Touch lowercase ${letter}.`,
      targetResponse: `Lowercase ${letter}`,
      displayText: letter,
    })),
  },
  addResponseModeNote({
    id: `letters-name-lowercase-${id}`,
    name: `Name lowercase letters ${label}`,
    level: 2,
    description:
      'The letter name alone is correct; your child need not say “lowercase.” Teach a few at a time. Writing the capital beside the letter is a good prompt if your child knows capitals. Mixing up mirror-image letters is common at first.',
    cards: letters.map(letter => ({
      key: letter,
      sdText: 'What letter is this?',
      targetResponse: `Lowercase ${letter}`,
      displayText: letter,
    })),
  }),
  {
    id: `letters-write-${id}`,
    name: `Write capital letters ${label}`,
    level: 3,
    presentation: 'instruction',
    description:
      'Offer paper, a whiteboard or a tray of sand. Go from tracing to copying to writing from memory. Count any letter that someone else could recognize. Typing it counts if handwriting is hard.',
    cards: letters.map(letter => ({
      key: letter,
      sdText: `Write a capital ${letter.toUpperCase()}.`,
      targetResponse: `Writes ${letter.toUpperCase()}`,
    })),
  },
];

const createSoundSkills = (rows, index) => [
  {
    id: `letters-say-sounds-${index + 1}`,
    name: `Say letter sounds, set ${index + 1}`,
    level: 2,
    description:
      'Ask for the sound, not the name. Keep it short and clean: “mmm,” not “muh.” The word on the card is only a guide for you. A child who does not speak can show the same knowledge with “Finds letters by sound.”',
    cards: createSoundCards(rows, 'What sound does this letter make?'),
  },
  {
    id: `letters-find-sounds-${index + 1}`,
    name: `Find letters by sound, set ${index + 1}`,
    level: 2,
    presentation: 'choice',
    description:
      "Make the sound between the slashes instead of saying the letter's name. Add the example word at first, and leave it out once your child is sure.",
    cards: rows.map(([letter, sound]) => ({
      key: letter,
      sdText: `Touch the letter that says ${sound}.`,
      targetResponse: `Letter ${letter}`,
      displayText: letter,
    })),
  },
];

module.exports = [
  ...ALPHABET_HALVES.flatMap(createLetterSkills),
  ...SOUND_GROUPS.flatMap(createSoundSkills),
  {
    id: 'letters-teams',
    name: 'Say the sounds of letter pairs',
    level: 3,
    description:
      'Explain that two letters can work together to make one sound. Teach one pair at a time, then hunt for it in a favorite book. Where a pair has two common sounds, either is correct.',
    cards: createSoundCards(
      parseTable(`
  sh | /sh/ as in ship
  ch | /ch/ as in chin
  th | /th/ as in thumb or this
  wh | /w/ as in whale
  ck | /k/ as in duck
  ng | /ng/ as in ring
  ee | Long e as in tree
  ai | Long a as in rain
  oa | Long o as in boat
  oo | /oo/ as in moon or book
  ar | /ar/ as in car
  oy | /oy/ as in toy
`),
      'What sound do these letters make together?',
    ),
  },
];
