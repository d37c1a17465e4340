import { useMutation } from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton, LabeledInput, Notice, Screen, Typography } from '@components/ui';
import { useSessionState } from '@hooks/useServices';
import { describeRequestFailure } from '@i18n/describeRequestFailure';
import type { SignedOutRouteProps } from '@navigation/types';
import { displayToast } from '@store/toastStore';
import { SIZE, SPACE } from '@theme/metrics';
import { TEXT_STYLES } from '@theme/textStyles';
import { useCodeRequest } from './useCodeRequest';

const CODE_LENGTH = 6;

export function SignInCodeScreen({ route }: SignedOutRouteProps<'SignInCode'>) {
  const { t } = useTranslation('auth');
  const { email } = route.params;
  const [code, setCode] = useState('');
  const signIn = useSessionState((state) => state.signIn);
  const verification = useMutation({ mutationFn: (digits: string) => signIn(email, digits) });
  const resend = useCodeRequest(() => {
    setCode('');
    verification.reset();
    displayToast({ message: t('code.resent') });
  });

  function handleCodeChange(text: string) {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) {
      verification.mutate(digits);
    }
  }

  const error = verification.error
    ? describeRequestFailure(verification.error, {
        [HttpStatusCode.Unauthorized]: t('code.rejected'),
      })
    : undefined;
  const footer = (
    <ActionButton
      main
      label={t('code.submit')}
      disabled={code.length < CODE_LENGTH}
      isBusy={verification.isPending}
      onPress={() => verification.mutate(code)}
    />
  );
  return (
    <Screen title={t('code.title')} footer={footer}>
      <Typography tone="textSoft">{t('code.intro', { email })}</Typography>
      <LabeledInput
        label={t('code.label')}
        error={error}
        value={code}
        onChangeText={handleCodeChange}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <ActionButton
        emphasis="plain"
        label={t('code.resend')}
        isBusy={resend.isPending}
        onPress={() => resend.requestCode(email)}
      />
      {resend.errorMessage && <Notice accent="danger" message={resend.errorMessage} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    ...TEXT_STYLES.title,
    minHeight: SIZE.mainButton,
    letterSpacing: SPACE.small,
    textAlign: 'center',
  },
});
