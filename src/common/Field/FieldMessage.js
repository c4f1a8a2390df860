import {Text} from '~/common/Text/Text';
import {useAnnouncement} from '~/hooks/useAnnouncement';
import {colors} from '~/theme';

/** Shows a field's `error`, or else its `hint`. */
export const FieldMessage = ({error, hint}) => {
  useAnnouncement(error);

  if (error) {
    return (
      <Text
        role="alert"

        variant="caption"
        color={colors.danger}>
        {error}
      </Text>
    );
  }
  return hint ? <Text variant="caption">{hint}</Text> : null;
};
