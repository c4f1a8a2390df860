import truncate from 'lodash/truncate';
import uniq from 'lodash/uniq';
import {z} from 'zod';

import {createEmailSchema} from '~/common/Field/schemas';
import {t} from '~/localization';

export const MAX_RECIPIENT_COUNT = 5;
const MAX_TEXT_LENGTH = 5000;

// `Name <address>` as mail apps copy it. A quoted name can hold a comma.
const NAMED_ADDRESS = /(?:"[^"]*"|[^,;\n<>"@]*)\s*<([^<>]*)>/g;
const SEPARATORS = /[\s,;]+/;

const emailSchema = createEmailSchema();

const splitAddresses = text =>
  uniq(
    text
      .replace(NAMED_ADDRESS, ' $1 ')
      .toLowerCase()
      .split(SEPARATORS)
      .filter(Boolean),
  );

const checkAddresses = (addresses, context) => {
  const invalidAddress = addresses.find(
    address => !emailSchema.safeParse(address).success,
  );
  if (invalidAddress) {
    context.addIssue(
      t('common.recipients.invalid', {
        address: truncate(invalidAddress, {length: 60}),
      }),
    );
  } else if (addresses.length > MAX_RECIPIENT_COUNT) {
    context.addIssue(
      t('common.recipients.tooMany', {
        max: MAX_RECIPIENT_COUNT,
        count: addresses.length - MAX_RECIPIENT_COUNT,
      }),
    );
  }
};

/** Parses a typed or pasted list into distinct lowercase addresses. */
export const recipientsSchema = z
  .string()
  .max(MAX_TEXT_LENGTH, t('common.validation.tooLong', {max: MAX_TEXT_LENGTH}))
  .transform(splitAddresses)
  .superRefine(checkAddresses);
