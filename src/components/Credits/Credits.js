import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState} from 'react';
import {ScrollView, View} from 'react-native';

import {Screen} from '~/common/Screen/Screen';
import {ScreenHeader} from '~/common/Screen/ScreenHeader';
import {Text} from '~/common/Text/Text';
import {Tile} from '~/common/Tile/Tile';
import {useLayout} from '~/hooks/useLayout';
import {t} from '~/localization';
import {getInterfaceCredits, getPictureCredits} from '~/services/credits';
import {colors} from '~/theme';

import {CreditRow} from './CreditRow';
import {LicenseDialog} from './LicenseDialog';
import {styles} from './styles';

const CreditGroup = ({title, credits, onOpen}) => (
  <Tile title={title}>
    <View>
      {credits.map(credit => (
        <CreditRow
          key={credit.id}
          credit={credit}
          icon={ChevronRight}
          onPress={() => onOpen(credit)}
        />
      ))}
    </View>
  </Tile>
);

export const Credits = ({navigation}) => {
  const {gutter} = useLayout();
  const [openCredit, setOpenCredit] = useState(null);
  return (
    <Screen>
      <View style={styles.column}>
        <ScreenHeader
          title={t('credits.title')}
          onBack={() => navigation.goBack()}
        />
      </View>
      <ScrollView>
        <View
          style={[styles.column, styles.content, {paddingHorizontal: gutter}]}>
          <Text color={colors.textSecondary}>{t('credits.introduction')}</Text>
          <CreditGroup
            title={t('credits.pictures')}
            credits={getPictureCredits()}
            onOpen={setOpenCredit}
          />
          <CreditGroup
            title={t('credits.interface')}
            credits={getInterfaceCredits()}
            onOpen={setOpenCredit}
          />
        </View>
      </ScrollView>
      {openCredit && (
        <LicenseDialog
          credit={openCredit}
          onClose={() => setOpenCredit(null)}
        />
      )}
    </Screen>
  );
};
