import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';
import {z} from 'zod';

import {Button} from '~/common/Button/Button';
import {TextField} from '~/common/Field/TextField';
import {useAndroidBack} from '~/hooks/useAndroidBack';
import {useCommand} from '~/hooks/useCommand';
import {useCountdown} from '~/hooks/useCountdown';
import {t} from '~/localization';
import {requestSignInCode, verifySignInCode} from '~/store/auth/authSlice';
import {showToast} from '~/utils/toast';

import {StepHeader} from './StepHeader';
import {styles} from './styles';
import {useSignInFailure} from './useSignInFailure';

const RESEND_DELAY_MS = 30_000;

const resolver = zodResolver(
  z.object({
    code: z
      .string()
      .overwrite(text => text.replace(/[\s-]/g, ''))
      .regex(/^\d{6}$/, t('signIn.invalidCode')),
  }),
);

const getResendTime = () => Date.now() + RESEND_DELAY_MS;

export const CodeStep = ({email, onChangeEmail}) => {
  const form = useForm({resolver, defaultValues: {code: ''}});
  const {isOffline, handleFailure} = useSignInFailure(form, 'code');
  const [verifyCode, isVerifying] = useCommand(verifySignInCode, handleFailure);
  const [sendCode, isSending] = useCommand(requestSignInCode, handleFailure);
  const [resendTime, setResendTime] = useState(getResendTime);
  const resendDelaySec = useCountdown(resendTime);

  useAndroidBack(onChangeEmail);

  const submitCode = form.handleSubmit(({code}) => verifyCode({email, code}));

  const resendCode = async () => {
    const {isSuccess} = await sendCode(email);
    if (isSuccess) {
      form.reset();
      setResendTime(getResendTime());
      showToast(t('signIn.resent'));
    }
  };

  return (
    <>
      <StepHeader
        title={t('signIn.codeTitle')}
        intro={t('signIn.codeIntro', {email})}
        isOffline={isOffline}
      />
      <TextField
        autoFocus
        control={form.control}
        name="code"
        label={t('signIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        inputStyle={styles.codeInput}
        onSubmitEditing={submitCode}
      />
      <Button
        variant="primary"
        label={t('signIn.submit')}
        isLoading={isVerifying}
        onPress={submitCode}
      />
      <View>
        <Button
          variant="link"
          label={
            resendDelaySec > 0
              ? t('signIn.resendIn', {count: resendDelaySec})
              : t('signIn.resend')
          }
          disabled={resendDelaySec > 0}
          isLoading={isSending}
          onPress={resendCode}
        />
        <Button
          variant="link"
          label={t('signIn.changeEmail')}
          onPress={onChangeEmail}
        />
      </View>
    </>
  );
};
