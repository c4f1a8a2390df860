import {View} from 'react-native';

import {Text} from '~/common/Text/Text';
import {Tile} from '~/common/Tile/Tile';
import {t} from '~/localization';

import {formatSessionTime} from './eventText';

export const SessionNotes = ({sessions}) => (
  <Tile title={t('reports.notes')}>
    {sessions.map(session => (
      <View key={session.id}>
        <Text variant="caption">{formatSessionTime(session)}</Text>
        <Text>{session.notes}</Text>
      </View>
    ))}
  </Tile>
);
