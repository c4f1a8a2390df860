import {useState} from 'react';
import {View} from 'react-native';

import {ChipGroup} from '~/common/Chip/ChipGroup';
import {BottomSheet} from '~/common/Overlay/BottomSheet';
import {DiscardDialog} from '~/common/Overlay/DiscardDialog';
import {useDiscardGuard} from '~/common/Overlay/useDiscardGuard';
import {Text} from '~/common/Text/Text';
import {useCommand} from '~/hooks/useCommand';
import {t} from '~/localization';
import {QUICK_FILL_LISTS} from '~/services/quickFill';
import {addQuickFillItem} from '~/store/quickFill/quickFillActions';

import {QuickFillForm} from './QuickFillForm';
import {QuickFillRow} from './QuickFillRow';
import {styles} from './styles';
import {useDirtyForms} from './useDirtyForms';
import {useQuickFillItems} from './useQuickFillItems';

const LIST_OPTIONS = QUICK_FILL_LISTS.map(list => ({
  value: list,
  label: t(`quickFill.tabs.${list}`),
}));

const ListEditor = ({list, registerDirtyForm}) => {
  const items = useQuickFillItems(list);
  const [addItem] = useCommand(addQuickFillItem);
  return (
    <>
      <QuickFillForm
        label={t('quickFill.newItem')}
        submitLabel={t('quickFill.add')}
        takenItems={items}
        registerDirtyForm={registerDirtyForm}
        onSubmit={text => addItem({list, text})}
      />
      <View>
        {items.map(item => (
          <QuickFillRow
            key={item.id}
            item={item}
            otherItems={items.filter(other => other !== item)}
            registerDirtyForm={registerDirtyForm}
          />
        ))}
        {items.length === 0 && <Text>{t('quickFill.empty')}</Text>}
      </View>
    </>
  );
};

export const ManageListsSheet = ({initialList, onClose}) => {
  const [list, setList] = useState(initialList);
  const [requestedList, setRequestedList] = useState(null);
  const [hasDirtyForm, registerDirtyForm] = useDirtyForms();
  const {requestClose, discardDialog} = useDiscardGuard(hasDirtyForm, onClose);

  const openList = nextList => {
    setRequestedList(null);
    setList(nextList);
  };
  const requestList = nextList =>
    hasDirtyForm && nextList !== list
      ? setRequestedList(nextList)
      : openList(nextList);

  return (
    <BottomSheet
      title={t('quickFill.manage')}
      style={styles.manageSheet}
      onClose={requestClose}>
      <Text variant="caption">{t('quickFill.manageHint')}</Text>
      <ChipGroup
        label={t('quickFill.list')}
        options={LIST_OPTIONS}
        value={list}
        onChange={requestList}
      />
      <ListEditor
        key={list}
        list={list}
        registerDirtyForm={registerDirtyForm}
      />
      {discardDialog}
      {requestedList && (
        <DiscardDialog
          onDiscard={() => openList(requestedList)}
          onCancel={() => setRequestedList(null)}
        />
      )}
    </BottomSheet>
  );
};
