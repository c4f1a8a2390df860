const fs = require('node:fs');
const path = require('node:path');

const {getLabel} = require('./concepts/labels');
const photoCredits = require('./photos/credits.json');

const MODIFICATION_NOTICE =
  'Cardlark resized these pictures, and recolored some or combined them with other drawings.';

const readLicense = fileName =>
  fs.readFileSync(path.join(__dirname, 'licenses', `${fileName}.txt`), 'utf8');

const getModifiedWorkLicense = fileName =>
  `${MODIFICATION_NOTICE}\n\n${readLicense(fileName)}`;

module.exports = [
  {
    id: 'noto',
    name: 'Noto Emoji',
    author: 'Google Inc.',
    license: 'Apache 2.0',
    url: 'https://github.com/googlefonts/noto-emoji',
    licenseText: getModifiedWorkLicense('Apache-2.0'),
  },
  {
    id: 'fluent-emoji',
    name: 'Fluent Emoji',
    author: 'Microsoft Corporation',
    license: 'MIT',
    url: 'https://github.com/microsoft/fluentui-emoji',
    licenseText: getModifiedWorkLicense('MIT-fluent-emoji'),
  },
  {
    id: 'twemoji',
    name: 'Twemoji',
    author: 'Twitter, Inc. and other contributors',
    license: 'CC BY 4.0',
    url: 'https://github.com/jdecked/twemoji',
    licenseText: getModifiedWorkLicense('CC-BY-4.0'),
  },
  {
    id: 'emojione',
    name: 'Emoji One',
    author: 'Emoji One and the EmojiTwo contributors',
    license: 'CC BY 4.0',
    url: 'https://github.com/EmojiTwo/emojitwo',
    licenseText: getModifiedWorkLicense('CC-BY-4.0'),
  },
  {
    id: 'open-peeps',
    name: 'Open Peeps',
    author: 'Pablo Stanley',
    license: 'CC0 1.0',
    url: 'https://www.openpeeps.com/',
    licenseText: readLicense('CC0-1.0'),
  },
  {
    id: 'photos',
    name: 'Animal photographs',
    author: 'Wikimedia Commons contributors',
    license: 'Public domain or CC0 1.0',
    url: 'https://commons.wikimedia.org/',
    licenseText: readLicense('CC0-1.0'),
    items: photoCredits.map(({file, ...credit}) => ({
      name: getLabel(path.parse(file).name),
      ...credit,
    })),
  },
  {
    id: 'cardlark',
    name: 'Cardlark drawings',
    author: 'Cardlark',
    license: 'Part of the app',
    url: null,
    licenseText:
      'These pictures were drawn for Cardlark and come under the same terms as the app.',
  },
];
