import {Text} from '~/common/Text/Text';
import {colors} from '~/theme';

/** Shows a field's `error`, or else its `hint`. */
export const FieldMessage = ({error, hint}) => {
  if (error) {
    return (
      <Text
        role="alert"
        aria-live="polite"
        variant="caption"
        color={colors.danger}>
        {error}
      </Text>
    );
  }
  return hint ? <Text variant="caption">{hint}</Text> : null;
};
