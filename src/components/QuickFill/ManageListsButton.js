import {useState} from 'react';

import {Button} from '~/common/Button/Button';
import {t} from '~/localization';

import {ManageListsSheet} from './ManageListsSheet';
import {styles} from './styles';

/** A link for a sheet's header that opens Manage lists over that sheet. */
export const ManageListsButton = ({initialList}) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="link"
        label={t('quickFill.manage')}
        style={styles.manageButton}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ManageListsSheet
          initialList={initialList}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
