import {t} from '~/localization';

/** Labels `sdText` as speech, unless it has an action in parentheses. */
export const formatInstruction = sdText =>
  t(
    sdText.includes('(')
      ? 'skillDetail.instructionWithAction'
      : 'skillDetail.instruction',
    {text: sdText},
  );
