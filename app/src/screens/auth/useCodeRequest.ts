import { useMutation } from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';
import { useTranslation } from 'react-i18next';
import { requestSignInCode } from '@api/services/signInService';
import { useServices } from '@hooks/useServices';
import { describeRequestFailure } from '@i18n/describeRequestFailure';

export function useCodeRequest(onSent: (email: string) => void) {
  const { t } = useTranslation('auth');
  const { api } = useServices();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (email: string) => requestSignInCode(api.http, email),
    onSuccess: (_result, email) => onSent(email),
  });
  return {
    requestCode: mutate,
    isPending,
    errorMessage: error
      ? describeRequestFailure(error, {
          [HttpStatusCode.ServiceUnavailable]: t('email.mailUnavailable'),
        })
      : undefined,
  };
}
