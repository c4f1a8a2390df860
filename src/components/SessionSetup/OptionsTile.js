import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Shuffle from 'lucide-react-native/icons/shuffle';
import {View} from 'react-native';

import {ChipGroup} from '~/common/Chip/ChipGroup';
import {SwitchRow} from '~/common/Field/SwitchField';
import {Text} from '~/common/Text/Text';
import {Tile} from '~/common/Tile/Tile';
import {LeftHandedSwitch} from '~/components/Session/LeftHandedSwitch';
import {t} from '~/localization';

import {styles} from './styles';

const ORDER_OPTIONS = [
  {value: 'random', label: t('sessionSetup.orders.random'), icon: Shuffle},
  {
    value: 'sequential',
    label: t('sessionSetup.orders.sequential'),
    icon: ListOrdered,
  },
];

export const OptionsTile = ({sessionType, options, onChange}) => (
  <Tile title={t('sessionSetup.options')}>
    <View style={styles.field}>
      <Text variant="label">{t('sessionSetup.order')}</Text>
      <ChipGroup
        label={t('sessionSetup.order')}
        options={ORDER_OPTIONS}
        value={options.cardOrder}
        onChange={cardOrder => onChange({cardOrder})}
      />
    </View>
    {sessionType === 'teaching' && (
      <SwitchRow
        label={t('sessionSetup.errorCorrection')}
        hint={t('sessionSetup.errorCorrectionHint')}
        value={options.isErrorCorrectionEnabled}
        onChange={isErrorCorrectionEnabled =>
          onChange({isErrorCorrectionEnabled})
        }
      />
    )}
    <LeftHandedSwitch />
  </Tile>
);
