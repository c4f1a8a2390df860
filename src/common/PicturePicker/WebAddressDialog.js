import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';

import {Button} from '~/common/Button/Button';
import {TextField} from '~/common/Field/TextField';
import {Dialog} from '~/common/Overlay/Dialog';
import {useDiscardGuard} from '~/common/Overlay/useDiscardGuard';
import {useCommand} from '~/hooks/useCommand';
import {t} from '~/localization';
import {importWebImage} from '~/store/media/mediaSlice';

import {ImportFailure} from './ImportFailure';
import {styles} from './styles';
import {webAddressSchema} from './webAddressSchema';

const resolver = zodResolver(webAddressSchema);

/** Imports a picture from a web address, and calls `onSelect([imageKey])` unless it was closed first. */
export const WebAddressDialog = ({ownerId, onSelect, onClose}) => {
  const form = useForm({resolver, defaultValues: {url: ''}});
  const [error, setError] = useState(null);
  const [imageKey, setImageKey] = useState(null);
  const [runImport, isImporting] = useCommand(importWebImage, setError);
  const {requestClose, discardDialog} = useDiscardGuard(
    form.formState.isDirty,
    onClose,
  );

  useEffect(() => {
    if (imageKey) {
      onSelect([imageKey]);
    }
  }, [imageKey, onSelect]);

  const submitAddress = () => {
    setError(null);
    return form.handleSubmit(async ({url}) => {
      const {result} = await runImport({ownerId, url});
      setImageKey(result);
    })();
  };

  return (
    <Dialog
      title={t('pictures.web.title')}
      maxWidth={520}
      onClose={requestClose}
      footer={
        <Button
          variant="primary"
          label={t('pictures.web.submit')}
          isLoading={isImporting}
          style={styles.footerButton}
          onPress={submitAddress}
        />
      }>
      <TextField
        autoFocus
        control={form.control}
        name="url"
        label={t('pictures.web.label')}
        hint={t('pictures.web.hint')}
        placeholder={t('pictures.web.placeholder')}
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submitAddress}
      />
      {error && <ImportFailure code={error.code} />}
      {discardDialog}
    </Dialog>
  );
};
