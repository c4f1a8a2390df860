import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import {Button} from '~/common/Button/Button';
import {CardThumbnail} from '~/common/Picture/CardThumbnail';
import {Text} from '~/common/Text/Text';
import {Tile} from '~/common/Tile/Tile';
import {t} from '~/localization';
import {ROUTES} from '~/navigation/routes';
import {getCardLabel} from '~/services/program';
import {tones} from '~/theme';

import {styles} from './styles';

/** `upload` is an item of `selectFailedUploads`. The button opens the form that holds its picture. */
export const FailedUploadTile = ({upload: {id, code, child, card}}) => {
  const navigation = useNavigation();
  const entity = card ? 'card' : 'child';

  const openForm = () =>
    card
      ? navigation.navigate(ROUTES.cardForm, {
          childId: child.id,
          skillId: card.skillId,
          cardId: card.id,
        })
      : navigation.navigate(ROUTES.childForm, {childId: child.id});

  return (
    <Tile>
      <View style={styles.row}>
        <CardThumbnail card={{imageKey: id}} size={48} />
        <View style={styles.rowText}>
          <Text variant="strong">
            {t(`sync.uploads.names.${entity}`, {
              name: child.firstName,
              label: card && getCardLabel(card),
            })}
          </Text>
          <Text color={tones.red.text}>
            {t([`sync.uploads.causes.${code}`, 'sync.uploads.causes.other'])}
          </Text>
        </View>
      </View>
      <Button label={t(`sync.uploads.edit.${entity}`)} onPress={openForm} />
    </Tile>
  );
};
