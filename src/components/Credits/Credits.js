import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState} from 'react';
import {ScrollView, View} from 'react-native';

import {
  ColumnScreen,
  useColumnContentStyle,
} from '~/common/Screen/ColumnScreen';
import {Text} from '~/common/Text/Text';
import {Tile} from '~/common/Tile/Tile';
import {t} from '~/localization';
import {getInterfaceCredits, getPictureCredits} from '~/services/credits';
import {colors} from '~/theme';

import {CreditRow} from './CreditRow';
import {LicenseDialog} from './LicenseDialog';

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
  const contentStyle = useColumnContentStyle();
  const [openCredit, setOpenCredit] = useState(null);
  return (
    <ColumnScreen title={t('credits.title')} onBack={() => navigation.goBack()}>
      <ScrollView contentContainerStyle={contentStyle}>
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
      </ScrollView>
      {openCredit && (
        <LicenseDialog
          credit={openCredit}
          onClose={() => setOpenCredit(null)}
        />
      )}
    </ColumnScreen>
  );
};
