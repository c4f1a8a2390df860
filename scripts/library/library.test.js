const {createHash} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const {countBy, groupBy, keyBy, map, uniq, uniqBy} = require('lodash');
const sharp = require('sharp');

const cards = require('../../src/assets/library/cards.json');
const credits = require('../../src/assets/library/credits.json');
const images = require('../../src/assets/library/images.json');
const skills = require('../../src/assets/library/skills.json');
const starterPrograms = require('../../src/assets/library/starterPrograms.json');
const DOMAINS = require('./domains');

const LIBRARY_DIRECTORY = path.join(__dirname, '../../src/assets/library');
const IMAGE_DIRECTORY = path.join(LIBRARY_DIRECTORY, 'images');

const skillsById = keyBy(skills, 'id');
const cardsBySkillId = groupBy(cards, 'skillId');
const imageNames = map(images, 'name');

const getImageRefs = card =>
  card.imageRef ? [card.imageRef, ...card.extraImageRefs] : [];

const getPresentation = card => skillsById[card.skillId].presentation;

const readImage = name =>
  fs.readFileSync(path.join(IMAGE_DIRECTORY, `${name}.webp`));

const findDuplicates = (items, getKey) =>
  Object.values(groupBy(items, getKey)).filter(group => group.length > 1);

const findCardsInSkills = presentations =>
  cards.filter(card => presentations.includes(getPresentation(card)));

describe('size', () => {
  it('holds at least 4,000 cards', () => {
    expect(cards.length).toBeGreaterThanOrEqual(4000);
  });

  it('holds at least 1,800 pictures', () => {
    expect(images.length).toBeGreaterThanOrEqual(1800);
  });

  it('shows at least 500 named concepts in two or more pictures', () => {
    const namingCards = cards.filter(
      card =>
        skillsById[card.skillId].domain === 'Naming' &&
        card.extraImageRefs.length > 0,
    );

    expect(uniqBy(namingCards, 'imageRef').length).toBeGreaterThanOrEqual(500);
  });

  it('keeps each domain within a quarter of the cards', () => {
    const cardCounts = countBy(cards, card => skillsById[card.skillId].domain);

    expect(Math.max(...Object.values(cardCounts))).toBeLessThanOrEqual(
      cards.length / 4,
    );
  });
});

describe('skills', () => {
  it('cover every domain, in order', () => {
    expect(uniq(map(skills, 'domain'))).toEqual(DOMAINS);
  });

  it.each(DOMAINS)('cover three levels in %s', domain => {
    const domainSkills = skills.filter(skill => skill.domain === domain);

    expect(uniq(map(domainSkills, 'level'))).toEqual([1, 2, 3]);
  });

  it.each(['id', 'name'])('have a unique %s', field => {
    expect(findDuplicates(skills, field)).toEqual([]);
  });

  it('hold 5 to 20 cards', () => {
    const invalidSkills = skills.filter(({id}) => {
      const cardCount = cardsBySkillId[id]?.length ?? 0;
      return cardCount < 5 || cardCount > 20;
    });

    expect(map(invalidSkills, 'id')).toEqual([]);
  });

  it.each([
    ['id', 100],
    ['name', 80],
    ['description', 1000],
  ])('have a non-empty %s of at most %i characters', (field, maxLength) => {
    expect(
      skills.filter(skill => !skill[field] || skill[field].length > maxLength),
    ).toEqual([]);
  });

  it('have a description of sentences, without interpolated source code', () => {
    const invalidSkills = skills.filter(
      ({description}) =>
        !/^[A-Z“].*[.?!”]$/.test(description) ||
        /undefined|=>|[[\]{}]/.test(description),
    );

    expect(map(invalidSkills, 'id')).toEqual([]);
  });

  it('use the four presentations', () => {
    expect(uniq(map(skills, 'presentation')).sort()).toEqual([
      'choice',
      'instruction',
      'match',
      'picture',
    ]);
  });
});

describe('cards', () => {
  it('have a unique id', () => {
    expect(findDuplicates(cards, 'id')).toEqual([]);
  });

  it('differ in presentation, instruction, picture or answer', () => {
    const getContentKey = card =>
      [
        getPresentation(card),
        card.sdText,
        card.imageRef,
        card.displayText,
        card.targetResponse,
      ]
        .join('|')
        .toLowerCase();

    expect(findDuplicates(cards, getContentKey)).toEqual([]);
  });

  it('have a label that is unique within their skill', () => {
    expect(
      findDuplicates(
        cards,
        card => `${card.skillId} ${card.displayText ?? card.targetResponse}`,
      ),
    ).toEqual([]);
  });

  it('have an instruction and an answer', () => {
    expect(cards.filter(card => !card.sdText || !card.targetResponse)).toEqual(
      [],
    );
  });

  it.each([
    ['sdText', 300],
    ['targetResponse', 300],
    ['displayText', 100],
    ['extraImageRefs', 11],
  ])('keep the length of %s within %i', (field, maxLength) => {
    expect(cards.filter(card => card[field]?.length > maxLength)).toEqual([]);
  });

  it('refer only to listed pictures', () => {
    const listedNames = new Set(imageNames);

    expect(
      cards.flatMap(getImageRefs).filter(name => !listedNames.has(name)),
    ).toEqual([]);
  });

  it('have a picture or display text unless they are instructions', () => {
    expect(
      findCardsInSkills(['picture', 'choice', 'match']).filter(
        card => !card.imageRef && !card.displayText,
      ),
    ).toEqual([]);
  });

  it('share no picture with a possible distractor', () => {
    const pictureUses = findCardsInSkills(['choice', 'match']).flatMap(card =>
      getImageRefs(card).map(name => `${card.skillId} ${name}`),
    );

    expect(findDuplicates(pictureUses)).toEqual([]);
  });

  it('share no instruction with a possible distractor in a choice skill', () => {
    expect(
      findDuplicates(
        findCardsInSkills(['choice']),
        card => `${card.skillId} ${card.sdText}`,
      ),
    ).toEqual([]);
  });
});

describe('starter programs', () => {
  it('are three', () => {
    expect(starterPrograms).toHaveLength(3);
  });

  it.each(starterPrograms)('$name has 4 to 6 listed skills', ({skillIds}) => {
    expect(skillIds.filter(id => !skillsById[id])).toEqual([]);
    expect([4, 5, 6]).toContain(skillIds.length);
  });
});

describe('pictures', () => {
  it('match the files of the image directory', () => {
    expect(fs.readdirSync(IMAGE_DIRECTORY).sort()).toEqual(
      imageNames.map(name => `${name}.webp`).sort(),
    );
  });

  it('are each required by imageSources.js', () => {
    const source = fs.readFileSync(
      path.join(LIBRARY_DIRECTORY, 'imageSources.js'),
      'utf8',
    );
    const entries = source.matchAll(/(\w+): .*'\.\/images\/\1\.webp'/g);

    expect([...entries].map(([, name]) => name)).toEqual(imageNames);
  });

  it('have a label and a name that is a valid Android resource', () => {
    expect(
      images.filter(
        ({name, label}) => !label || !/^[a-z][a-z0-9_]{0,111}$/.test(name),
      ),
    ).toEqual([]);
  });

  it('have a source with an author and a license', () => {
    const licensedIds = map(
      credits.filter(
        credit => credit.author && credit.license && credit.licenseText,
      ),
      'id',
    );

    expect(images.filter(({source}) => !licensedIds.includes(source))).toEqual(
      [],
    );
  });

  it('credit the author of each photograph', () => {
    const photos = images.filter(({source}) => source === 'photos');
    const {items} = credits.find(({id}) => id === 'photos');

    expect(map(items, 'name').sort()).toEqual(map(photos, 'label').sort());
  });

  it('are never byte-for-byte copies', () => {
    const getDigest = name =>
      createHash('sha1').update(readImage(name)).digest('hex');

    expect(findDuplicates(imageNames, getDigest)).toEqual([]);
  });

  it('are 1024 px squares that are not blank on a white card', async () => {
    const isValidImage = async name => {
      const image = sharp(readImage(name));
      const {width, height} = await image.metadata();
      const pixels = await image
        .resize(64)
        .flatten({background: 'white'})
        .greyscale()
        .raw()
        .toBuffer();
      const contrast = Math.max(...pixels) - Math.min(...pixels);
      return width === 1024 && height === 1024 && contrast >= 20;
    };

    const results = await Promise.all(imageNames.map(isValidImage));

    expect(imageNames.filter((name, index) => !results[index])).toEqual([]);
  }, 180000);
});
