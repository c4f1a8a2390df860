import {View} from 'react-native';

import {Chip} from '~/common/Chip/Chip';
import {BottomSheet} from '~/common/Overlay/BottomSheet';
import {useDiscardGuard} from '~/common/Overlay/useDiscardGuard';
import {Text} from '~/common/Text/Text';
import {ManageListsButton} from '~/components/QuickFill/ManageListsButton';
import {QuickFillForm} from '~/components/QuickFill/QuickFillForm';
import {useDirtyForms} from '~/components/QuickFill/useDirtyForms';
import {useQuickFillItems} from '~/components/QuickFill/useQuickFillItems';
import {t} from '~/localization';

import {controlStyles as styles} from './controlStyles';

/** One tap on a chip calls `onRecord(text)`, which resolves to {isSuccess}. */
export const ReinforcerSheet = ({onRecord, onClose}) => {
  const items = useQuickFillItems('reinforcer');
  const [hasDirtyForm, registerDirtyForm] = useDirtyForms();
  const {requestClose, discardDialog} = useDiscardGuard(hasDirtyForm, onClose);
  return (
    <BottomSheet
      title={t('session.reinforcer')}
      headerAction={<ManageListsButton initialList="reinforcer" />}
      onClose={requestClose}>
      <View style={styles.group}>
        <Text variant="caption">{t('session.reinforcerSheet.hint')}</Text>
        <View style={[styles.group, styles.chips]}>
          {items.map(item => (
            <Chip
              key={item.id}
              label={item.text}
              style={styles.reinforcerChip}
              onPress={() => onRecord(item.text)}
            />
          ))}
        </View>
      </View>
      <QuickFillForm
        label={t('session.reinforcerSheet.other')}
        submitLabel={t('session.reinforcerSheet.record')}
        registerDirtyForm={registerDirtyForm}
        onSubmit={onRecord}
      />
      {discardDialog}
    </BottomSheet>
  );
};
