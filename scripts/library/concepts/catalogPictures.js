const fs = require('node:fs');
const path = require('node:path');

const {getIconSvg} = require('../icons');

const CATALOG_DIRECTORY = path.join(__dirname, 'catalog');
const PHOTO_DIRECTORY = path.join(__dirname, '../photos');
const ICON_SETS = {
  noto: 'noto',
  fluent: 'fluent-emoji',
  twemoji: 'twemoji',
  emojione: 'emojione',
};

/**
 * @param {string} variant A key of ICON_SETS or `photo`, with an optional `_2`.
 * @param {string|{icon: string, hueRotation: number}} entry Icon or photo name.
 */
const createPicture = (conceptId, variant, entry) => {
  const [sourceKey] = variant.split('_');
  if (sourceKey === 'photo') {
    const render = () =>
      fs.readFileSync(path.join(PHOTO_DIRECTORY, `${entry}.webp`));
    return {conceptId, variant, source: 'photos', layout: 'photo', render};
  }
  const source = ICON_SETS[sourceKey];
  return {
    conceptId,
    variant,
    source,
    layout: 'trimmed',
    hueRotation: entry.hueRotation,
    render: () => getIconSvg(`${source}:${entry.icon ?? entry}`),
  };
};

module.exports = fs
  .readdirSync(CATALOG_DIRECTORY)
  .flatMap(file => Object.entries(require(path.join(CATALOG_DIRECTORY, file))))
  .flatMap(([conceptId, variants]) =>
    Object.entries(variants).map(([variant, entry]) =>
      createPicture(conceptId, variant, entry),
    ),
  );
