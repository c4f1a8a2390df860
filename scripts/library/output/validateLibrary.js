const {countBy, difference, map} = require('lodash');

const DOMAINS = require('../domains');

// Android flattens any other character in a resource name.
const IMAGE_NAME_PATTERN = /^[a-z][a-z0-9_]*$/;

const findDuplicates = values =>
  Object.entries(countBy(values))
    .filter(([, count]) => count > 1)
    .map(([value]) => value);

/** Throws when an id is repeated or a reference does not resolve. */
const validateLibrary = ({skills, cards, images, credits, starterPrograms}) => {
  const imageNames = map(images, 'name');
  const skillIds = map(skills, 'id');
  const imageRefs = cards.flatMap(card =>
    card.imageRef ? [card.imageRef, ...card.extraImageRefs] : [],
  );
  const errors = Object.entries({
    'Duplicate skill id': findDuplicates(skillIds),
    'Duplicate card id': findDuplicates(map(cards, 'id')),
    'Duplicate image name': findDuplicates(imageNames),
    'Invalid image name': imageNames.filter(
      name => !IMAGE_NAME_PATTERN.test(name),
    ),
    'Unknown imageRef': difference(imageRefs, imageNames),
    'Unknown source': difference(map(images, 'source'), map(credits, 'id')),
    'Unknown domain': difference(map(skills, 'domain'), DOMAINS),
    'Unknown starter skill id': difference(
      starterPrograms.flatMap(program => program.skillIds),
      skillIds,
    ),
  })
    .filter(([, values]) => values.length > 0)
    .map(([message, values]) => `${message}: ${[...new Set(values)]}`);
  if (errors.length > 0) {
    throw new Error(errors.join('\n'));
  }
};

module.exports = {validateLibrary};
