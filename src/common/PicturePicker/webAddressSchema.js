import {z} from 'zod';

import {createRequiredTextSchema} from '~/common/Field/schemas';
import {t} from '~/localization';

const MAX_URL_LENGTH = 2000;
const SCHEME_PATTERN = /^[a-z]+:\/\//i;
const WEB_URL_PATTERN = /^https?:\/\/[^\s/:?#]+\.[^\s/:?#]+(:\d+)?([/?#].*)?$/i;

const addDefaultScheme = text => {
  const address = text.trim();
  return address === '' || SCHEME_PATTERN.test(address)
    ? address
    : `https://${address}`;
};

export const webAddressSchema = z.object({
  url: z.preprocess(
    addDefaultScheme,
    createRequiredTextSchema({
      max: MAX_URL_LENGTH,
      requiredMessage: t('pictures.web.required'),
    }).regex(WEB_URL_PATTERN, t('pictures.web.invalid')),
  ),
});
