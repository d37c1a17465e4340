import type { User, VerifyResponse } from '@moonwren/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import axios from 'axios';
import { useStore } from 'zustand';
import { getTestLoginEmail, TEST_LOGINS, type TestLoginName } from '../../seed/testLoginList';
import { DEV_ROUTES, PENDING_SIGN_IN_KEY } from '../protocol';
import { Section, type DeviceSectionProps } from './Section';

export function TestLoginsSection({ device, restartApp }: DeviceSectionProps) {
  const userId = useStore(device.store, ({ credentials }) => credentials?.userId);
  const users = useQuery({
    queryKey: [DEV_ROUTES.testLogins, userId],
    queryFn: async () => (await axios.get<User[]>(DEV_ROUTES.testLogins)).data,
  });
  const signedInEmail = users.data?.find(({ id }) => id === userId)?.email;
  const signedInLogin = TEST_LOGINS.find(({ name }) => getTestLoginEmail(name) === signedInEmail);

  const signIn = useMutation({
    mutationFn: (name: TestLoginName) =>
      axios.post<VerifyResponse>(`${DEV_ROUTES.testLogins}/${name}`),
    onSuccess: ({ data }) => {
      localStorage.setItem(PENDING_SIGN_IN_KEY, JSON.stringify(data));
      restartApp();
    },
  });
  const reset = useMutation({ mutationFn: () => axios.put(DEV_ROUTES.testLogins) });

  function confirmReset(): void {
    // eslint-disable-next-line no-alert -- The panel is a web page, where confirm() works.
    if (confirm('Delete everything in the test logins and create sample data that ends now?')) {
      reset.mutate(undefined, {
        onSuccess: () => signedInLogin && signIn.mutate(signedInLogin.name),
      });
    }
  }

  return (
    <Section
      title="Test logins"
      error={signIn.error ?? reset.error}
      actions={
        <button className="link" disabled={reset.isPending} onClick={confirmReset}>
          {reset.isPending ? 'Resetting…' : 'Reset sample data'}
        </button>
      }>
      {TEST_LOGINS.map(({ name, description }) => {
        const email = getTestLoginEmail(name);
        const isSignedIn = email === signedInEmail;
        return (
          <button
            key={name}
            className="row"
            disabled={reset.isPending}
            onClick={() => signIn.mutate(name)}>
            <span>
              <strong>{email}</strong>
              <span className="muted">{description}</span>
            </span>
            <span className={isSignedIn ? 'chip selected' : 'chip'}>
              {isSignedIn ? 'Signed in' : 'Sign in'}
            </span>
          </button>
        );
      })}
    </Section>
  );
}
