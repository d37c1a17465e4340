import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton, Column, Row, Screen, Typography, type ScreenProps } from '@components/ui';
import type { Accent } from '@theme/palette';
import { useDiscardGuard } from './useDiscardGuard';
import { useHasUnsavedInput } from './useHasUnsavedInput';

export interface FormScreenProps<Values extends FieldValues, Output> extends Omit<
  ScreenProps,
  'footer' | 'scrollable'
> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Resolves with false to keep the form open with its input. */
  onSubmit(output: Output): Promise<boolean>;
  /** Adds a Delete button. Resolves with false to keep the form open. */
  onDelete?(): Promise<boolean>;
  /** Leaves the screen after a successful submit. Default: go back. */
  onSubmitted?(output: Output): void;
  submitLabel?: string;
  /** Fixed above Save, so that it appears without moving the fields. */
  footerNotice?: ReactNode;
  accent?: Accent;
}

/** A screen of fields, with Save above the keyboard and a question before input is discarded. */
export function FormScreen<Values extends FieldValues, Output>({
  form,
  onSubmit,
  onDelete,
  onSubmitted,
  submitLabel,
  footerNotice,
  accent,
  children,
  ...screenProps
}: FormScreenProps<Values, Output>) {
  const { t } = useTranslation(['common', 'form']);
  const navigation = useNavigation();
  const { errors } = useFormState({ control: form.control });
  const releaseGuard = useDiscardGuard(useHasUnsavedInput(form.control));

  function leaveIf(isDone: boolean, leaveScreen: () => void = navigation.goBack) {
    if (isDone) {
      releaseGuard();
      leaveScreen();
    }
  }

  const submitForm = form.handleSubmit(async (output) =>
    leaveIf(await onSubmit(output), onSubmitted && (() => onSubmitted(output))),
  );

  const footer = (
    <>
      {footerNotice}
      {Object.keys(errors).length > 0 && (
        <Typography variant="small" tone="danger" align="center">
          {t('form:hasErrors')}
        </Typography>
      )}
      <Row>
        {onDelete && (
          <ActionButton
            main
            emphasis="tinted"
            accent="danger"
            icon={Trash}
            label={t('delete')}
            onPress={async () => leaveIf(await onDelete())}
          />
        )}
        <ActionButton
          main
          fill
          accent={accent}
          icon={submitLabel === undefined ? Check : undefined}
          label={submitLabel ?? t('save')}
          onPress={submitForm}
        />
      </Row>
    </>
  );
  return (
    <Screen {...screenProps} footer={footer}>
      <Column gap="gutter">{children}</Column>
    </Screen>
  );
}
