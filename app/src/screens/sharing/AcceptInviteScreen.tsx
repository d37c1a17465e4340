import {
  extractInviteCode,
  formatInviteCode,
  inviteCodeSchema,
  nameSchema,
  validateWithSchema,
} from '@moonwren/core';
import { HttpStatusCode } from 'axios';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { useDiscardGuard, useField, useHasUnsavedInput, useValidatedForm } from '@components/form';
import { ActionButton, LabeledInput, LoadingView, Screen, Typography } from '@components/ui';
import { useSyncStatus } from '@hooks/useRecords';
import { useSession } from '@hooks/useServices';
import { useUpdateUser, useUser } from '@hooks/useUser';
import { describeRequestFailure } from '@i18n/describeRequestFailure';
import { DisplayNameField } from '@screens/settings/components/DisplayNameField';
import { getPendingInvite } from '@services/inviteAcceptance';
import { SIZE } from '@theme/metrics';
import { TEXT_STYLES } from '@theme/textStyles';
import { useInviteAcceptance } from './hooks/useInviteAcceptance';

/** Keeps the whole code visible in a window of 320 points. */
const MAX_CODE_FONT_SCALE = 1.3;

const formSchema = z.object({ code: inviteCodeSchema, displayName: nameSchema });
type FormValues = z.infer<typeof formSchema>;

function JoinProgress() {
  const { t } = useTranslation('sharing', { keyPrefix: 'accept' });
  const count = useSyncStatus((status) => status.downloadedCount);
  return (
    <Screen title={t('title')}>
      <LoadingView message={count === undefined ? t('joining') : t('progress', { count })} />
    </Screen>
  );
}

export function AcceptInviteScreen() {
  const { t } = useTranslation('sharing', { keyPrefix: 'accept' });
  const user = useUser();
  const updateUser = useUpdateUser();
  const pendingCode = getPendingInvite(useSession())?.code;
  const acceptance = useInviteAcceptance();
  const form = useValidatedForm<FormValues>(
    { code: pendingCode && formatInviteCode(pendingCode), displayName: user.displayName },
    (values) => validateWithSchema(formSchema, values),
  );
  const codeField = useField<string, FormValues, FormValues>({
    control: form.control,
    name: 'code',
    label: t('code'),
    errorMessages: { required: t('codeRequired'), invalid: t('malformed') },
  });
  const submitForm = form.handleSubmit(async ({ code, displayName }) => {
    if (displayName === user.displayName || (await updateUser({ displayName }))) {
      acceptance.mutate(code);
    }
  });

  const isJoining = acceptance.isPending || acceptance.isSuccess;
  useDiscardGuard(useHasUnsavedInput(form.control) && !isJoining);

  if (isJoining) {
    return <JoinProgress />;
  }
  const requestError = acceptance.isError
    ? describeRequestFailure(acceptance.error, {
        [HttpStatusCode.Gone]: t('notValid'),
        [HttpStatusCode.Forbidden]: t('babyLimit'),
      })
    : undefined;
  return (
    <Screen
      title={t('title')}
      footer={<ActionButton main label={t('submit')} onPress={submitForm} />}>
      <Typography tone="textSoft">{t('intro')}</Typography>
      <LabeledInput
        ref={codeField.ref}
        label={t('code')}
        placeholder={t('codePlaceholder')}
        value={codeField.value ?? ''}
        error={codeField.error ?? requestError}
        onChangeText={(text) => {
          acceptance.reset();
          codeField.setValue(extractInviteCode(text));
        }}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('displayName')}
        maxFontSizeMultiplier={MAX_CODE_FONT_SCALE}
        style={styles.code}
      />
      <DisplayNameField
        control={form.control}
        name="displayName"
        onSubmitEditing={() => submitForm()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { ...TEXT_STYLES.title, minHeight: SIZE.mainButton, textAlign: 'center' },
});
