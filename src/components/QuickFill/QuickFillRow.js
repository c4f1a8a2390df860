import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {View} from 'react-native';

import {IconButton} from '~/common/Button/IconButton';
import {CommandDialog} from '~/common/Overlay/CommandDialog';
import {Text} from '~/common/Text/Text';
import {useCommand} from '~/hooks/useCommand';
import {t} from '~/localization';
import {
  deleteQuickFillItem,
  renameQuickFillItem,
} from '~/store/quickFill/quickFillActions';

import {QuickFillForm} from './QuickFillForm';
import {styles} from './styles';

export const QuickFillRow = ({item, otherItems, registerDirtyForm}) => {
  const [mode, setMode] = useState('viewing');
  const [renameItem] = useCommand(renameQuickFillItem);

  const saveText = async text => {
    const outcome = await renameItem({item, text});
    if (outcome.isSuccess) {
      setMode('viewing');
    }
    return outcome;
  };

  if (mode === 'renaming') {
    return (
      <View style={styles.renamingRow}>
        <QuickFillForm
          autoFocus
          label={t('quickFill.newName')}
          submitLabel={t('common.save')}
          initialText={item.text}
          takenItems={otherItems}
          registerDirtyForm={registerDirtyForm}
          onSubmit={saveText}>
          <IconButton
            icon={X}
            label={t('common.cancel')}
            onPress={() => setMode('viewing')}
          />
        </QuickFillForm>
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <Text style={styles.rowText}>{item.text}</Text>
      <IconButton
        icon={Pencil}
        label={t('quickFill.rename', {text: item.text})}
        onPress={() => setMode('renaming')}
      />
      <IconButton
        icon={Trash2}
        label={t('quickFill.delete', {text: item.text})}
        onPress={() => setMode('deleting')}
      />
      {mode === 'deleting' && (
        <CommandDialog
          isDestructive
          title={t('quickFill.deleteTitle', {text: item.text})}
          message={t('quickFill.deleteMessage')}
          confirmLabel={t('common.delete')}
          command={deleteQuickFillItem}
          payload={item}
          onCancel={() => setMode('viewing')}
        />
      )}
    </View>
  );
};
