import {normalizeText} from '~/utils/text';

// The license texts are long, so each file is required on first use.

export const getPictureCredits = () => require('~/assets/library/credits.json');

export const getInterfaceCredits = () => require('~/assets/credits.json');

/** Returns the paragraphs of a hard-wrapped `licenseText`, each on one line. */
export const splitParagraphs = licenseText =>
  licenseText
    .split(/\n\s*\n/)
    .map(normalizeText)
    .filter(Boolean);
