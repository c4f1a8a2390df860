import i18next from 'i18next';
import memoize from 'lodash/memoize';

import * as en from './en';

const i18n = i18next.createInstance({
  lng: 'en',
  resources: {en: {translation: {...en}}},
  initAsync: false,
  // Text components render strings literally. Code that builds HTML escapes the result.
  interpolation: {escapeValue: false},
});
i18n.init();

const translate = i18n.getFixedT('en');
const translateConstant = memoize(translate, String);

/** Returns the text at `key`, such as `t('common.save')`. Keys with `_one` and `_other` take `count`. */
export const t = (key, options) =>
  options ? translate(key, options) : translateConstant(key);
