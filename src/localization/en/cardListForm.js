export const cardListForm = {
  title: 'Add a list',
  lineType: 'Each line is',
  lineTypes: {
    answer: 'An answer',
    displayText: 'Text to show',
    instruction: 'An instruction',
  },
  list: 'Cards, one on each line',
  listHint:
    'Repeated lines, and cards that this skill already has, are skipped.',
  lineTypeHints: {
    answer: 'What the child should say or touch.',
    displayText: 'A letter, word or number that the child reads on the card.',
    instruction: 'What you say. To add the answer, put it after a | sign.',
  },
  listPlaceholders: {
    answer: 'Spoon\nCup\nBowl',
    displayText: 'the\nand\nsee',
    instruction: 'Clap your hands | Claps\nStand up | Stands up',
  },
  listRequired: 'Type or paste at least one line.',
  allDuplicates: 'This skill already has a card for every line in this list.',
  lineTooLong:
    'Line {{lineNumber}} is too long. Use {{max}} characters or fewer.',
  lineWithoutInstruction:
    'Line {{lineNumber}} has no instruction before its answer.',
  tooManyLines:
    'A skill holds up to {{max}} cards, so this one has room for {{freeCount}} more. This list has {{lineCount, number}}.',
  instruction: 'What you say',
  instructionHint: 'Write ___ where each line should go: “Touch the ___.”',
  instructionRequired: 'Enter what you will say for these cards.',
  defaultInstructions: {
    picture: 'What is it?',
    choice: 'Touch the ___.',
    match: 'Find the same.',
    instruction: 'Say ___.',
  },
  addPictures: 'Add library pictures',
  addPicturesHint: 'Where the library has a picture with the same name.',
  preview_one: '1 new card',
  preview_other: '{{count}} new cards',
  previewRemainder: 'And {{count}} more',
  duplicates_one: '1 is already in this skill and will be skipped',
  duplicates_other: '{{count}} are already in this skill and will be skipped',
  added_one: '1 card added',
  added_other: '{{count}} cards added',
  outcome_zero: '{{added}}',
  outcome_one: '{{added}}. Skipped 1 that was already here.',
  outcome_other: '{{added}}. Skipped {{count}} that were already here.',
};
