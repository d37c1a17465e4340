import { emailSchema, validateWithSchema } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TextField, useValidatedForm } from '@components/form';
import { ActionButton, Notice, Screen, Typography } from '@components/ui';
import { useSessionState } from '@hooks/useServices';
import type { SignedOutRouteProps } from '@navigation/types';
import { useCodeRequest } from './useCodeRequest';

const formSchema = z.object({ email: emailSchema });

export function SignInEmailScreen({ navigation }: SignedOutRouteProps<'SignInEmail'>) {
  const { t } = useTranslation('auth');
  const expiredEmail = useSessionState((state) => state.expiredEmail);
  const form = useValidatedForm<z.infer<typeof formSchema>>({ email: expiredEmail }, (values) =>
    validateWithSchema(formSchema, values),
  );
  const { requestCode, isPending, errorMessage } = useCodeRequest((email) =>
    navigation.navigate('SignInCode', { email }),
  );
  const submitEmail = form.handleSubmit(({ email }) => requestCode(email));

  return (
    <Screen
      title={t('email.title')}
      footer={
        <ActionButton main label={t('email.submit')} isBusy={isPending} onPress={submitEmail} />
      }>
      <Typography tone="textSoft">{t('email.intro')}</Typography>
      <TextField
        control={form.control}
        name="email"
        label={t('email.label')}
        errorMessages={{ required: t('email.invalid'), invalid: t('email.invalid') }}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => submitEmail()}
      />
      {errorMessage && <Notice accent="danger" message={errorMessage} />}
    </Screen>
  );
}
