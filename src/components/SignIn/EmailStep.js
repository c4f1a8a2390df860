import {zodResolver} from '@hookform/resolvers/zod';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useForm} from 'react-hook-form';
import {useSelector} from 'react-redux';
import {z} from 'zod';

import {Button} from '~/common/Button/Button';
import {createEmailSchema} from '~/common/Field/schemas';
import {TextField} from '~/common/Field/TextField';
import {Notice} from '~/common/Notice/Notice';
import {useCommand} from '~/hooks/useCommand';
import {t} from '~/localization';
import {
  requestSignInCode,
  selectWasAccountDeleted,
} from '~/store/auth/authSlice';
import {tones} from '~/theme';

import {StepHeader} from './StepHeader';
import {useSignInFailure} from './useSignInFailure';

const resolver = zodResolver(
  z.object({email: createEmailSchema(t('signIn.invalidEmail'))}),
);

export const EmailStep = ({initialEmail, hasExpired, onCodeSent}) => {
  const wasAccountDeleted = useSelector(selectWasAccountDeleted);
  const form = useForm({resolver, defaultValues: {email: initialEmail}});
  const {isOffline, handleFailure} = useSignInFailure(form, 'email');
  const [sendCode, isSending] = useCommand(requestSignInCode, handleFailure);

  const submitEmail = form.handleSubmit(async ({email}) => {
    const {isSuccess} = await sendCode(email);
    if (isSuccess) {
      onCodeSent(email);
    }
  });

  return (
    <>
      <StepHeader
        title={t('signIn.title')}
        intro={t('signIn.intro')}
        isOffline={isOffline}
      />
      {hasExpired && (
        <Notice
          icon={ShieldCheck}
          tone={tones.blue}
          title={t('signIn.expiredTitle')}
          message={t('signIn.expiredMessage')}
        />
      )}
      {wasAccountDeleted && (
        <Notice
          icon={ShieldCheck}
          tone={tones.blue}
          title={t('signIn.deletedTitle')}
          message={t('signIn.deletedMessage')}
        />
      )}
      <TextField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        placeholder={t('signIn.emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitEmail}
      />
      <Button
        variant="primary"
        label={t('signIn.sendCode')}
        isLoading={isSending}
        onPress={submitEmail}
      />
    </>
  );
};
