import { nameSchema, validateWithSchema } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { confirmDiscard, useValidatedForm } from '@components/form';
import { ActionButton, Sheet } from '@components/ui';
import { useUpdateUser, useUser } from '@hooks/useUser';
import { DisplayNameField } from './DisplayNameField';

const formSchema = z.object({ displayName: nameSchema });

export function DisplayNameSheet({ onClose, onSaved }: { onClose(): void; onSaved?(): void }) {
  const { t } = useTranslation(['settings', 'common']);
  const { displayName } = useUser();
  const updateUser = useUpdateUser();
  const form = useValidatedForm<z.infer<typeof formSchema>>({ displayName }, (values) =>
    validateWithSchema(formSchema, values),
  );
  const saveName = form.handleSubmit(async (fields) => {
    if (await updateUser(fields)) {
      onClose();
      onSaved?.();
    }
  });
  async function handleClose() {
    const isUnchanged = (form.getValues('displayName') ?? '') === (displayName ?? '');
    if (isUnchanged || (await confirmDiscard())) {
      onClose();
    }
  }
  return (
    <Sheet
      title={t('name.question')}
      onClose={handleClose}
      footer={<ActionButton main label={t('common:save')} onPress={saveName} />}>
      <DisplayNameField
        control={form.control}
        name="displayName"
        autoFocus
        onSubmitEditing={() => saveName()}
      />
    </Sheet>
  );
}
