import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Table from 'lucide-react-native/icons/table';
import {View} from 'react-native';

import {Touchable} from '~/common/Touchable/Touchable';
import {t} from '~/localization';
import {colors} from '~/theme';

import {styles} from './styles';

const VIEW_ICONS = {line: ChartLine, bar: ChartColumn, table: Table};

export const ViewSwitch = ({value, onChange}) => (
  <View
    role="radiogroup"
    aria-label={t('graphs.view')}
    style={styles.viewSwitch}>
    {Object.entries(VIEW_ICONS).map(([view, Icon]) => (
      <Touchable
        key={view}
        role="radio"
        aria-label={t(`graphs.views.${view}`)}
        aria-checked={view === value}
        style={[styles.viewOption, view === value && styles.selectedViewOption]}
        onPress={() => onChange(view)}>
        <Icon
          size={20}
          color={view === value ? colors.textInverse : colors.textPrimary}
        />
      </Touchable>
    ))}
  </View>
);
