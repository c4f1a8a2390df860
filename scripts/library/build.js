const fs = require('node:fs');
const path = require('node:path');

const {omit, pick, sortBy} = require('lodash');

const {conceptPictures} = require('./concepts');
const credits = require('./credits');
const DOMAINS = require('./domains');
const drawings = require('./drawings');
const {writeFileAtomically, writeRecords} = require('./output/files');
const {
  createImageSourcesModule,
  removeUnlistedImages,
  renderChangedImages,
} = require('./output/images');
const {validateLibrary} = require('./output/validateLibrary');
const starterPrograms = require('./starterPrograms');

const CURRICULUM_DIRECTORY = path.join(__dirname, 'curriculum');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../src/assets/library');
const IMAGE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'images');

const loadCurriculum = () =>
  sortBy(
    fs
      .readdirSync(CURRICULUM_DIRECTORY)
      .flatMap(entry => require(path.join(CURRICULUM_DIRECTORY, entry))),
    [skill => DOMAINS.indexOf(skill.domain), 'level'],
  );

const createCardRecords = skill =>
  skill.cards.map(({key, imageRefs = [], ...card}) => ({
    id: `${skill.id}.${key}`,
    skillId: skill.id,
    sdText: card.sdText,
    targetResponse: card.targetResponse,
    imageRef: imageRefs[0] ?? null,
    extraImageRefs: imageRefs.slice(1),
    displayText: card.displayText ?? null,
  }));

const buildLibrary = async () => {
  const curriculum = loadCurriculum();
  const pictures = [...conceptPictures, ...drawings];
  const library = {
    credits,
    images: pictures.map(picture => pick(picture, 'name', 'label', 'source')),
    cards: curriculum.flatMap(createCardRecords),
    skills: curriculum.map(skill => omit(skill, 'cards')),
    starterPrograms,
  };
  validateLibrary(library);

  // Images are added before the index and removed after it, so a running
  // bundler never resolves a missing file.
  const renderedCount = await renderChangedImages(pictures, IMAGE_DIRECTORY);
  writeFileAtomically(
    path.join(OUTPUT_DIRECTORY, 'imageSources.js'),
    createImageSourcesModule(pictures),
  );
  for (const [name, records] of Object.entries(library)) {
    writeRecords(path.join(OUTPUT_DIRECTORY, `${name}.json`), records);
  }
  removeUnlistedImages(pictures, IMAGE_DIRECTORY);

  console.info(
    `${library.skills.length} skills, ${library.cards.length} cards, ` +
      `${pictures.length} pictures (${renderedCount} rendered)`,
  );
};

buildLibrary().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
