import { QueryClientProvider } from '@tanstack/react-query';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { PaletteProvider } from '@components/PaletteProvider';
import { RenderErrorBoundary } from '@components/RenderErrorBoundary';
import { FailureView } from '@components/ui';
import { ConfirmationOutlet } from '@components/ui/Sheet';
import { ToastOverlay } from '@components/ui/ToastView';
import { useAppLifecycle } from '@hooks/useAppLifecycle';
import { ServicesContext, SessionContext, useSessionState } from '@hooks/useServices';
import { i18n } from '@i18n/i18n';
import { AppNavigation } from '@navigation/AppNavigation';
import type { Platform } from '@platform/types';
import { getAppServices } from '@services/appServices';
import { WindowWidthProvider } from '@theme/WindowWidthContext';

function SessionContent() {
  const { status, session, restoreSession } = useSessionState((state) => state);
  useAppLifecycle();

  if (status === 'loading') {
    return null;
  }
  if (status === 'failed') {
    return (
      <FailureView
        title={i18n.t('startFailed.title')}
        message={i18n.t('startFailed.message')}
        onRetry={restoreSession}
      />
    );
  }
  return (
    <SessionContext key={session?.userId} value={session}>
      <RenderErrorBoundary>
        <AppNavigation isSignedIn={session !== undefined} />
      </RenderErrorBoundary>
      <ToastOverlay />
      <ConfirmationOutlet />
    </SessionContext>
  );
}

export function App({ platform }: { platform: Platform }) {
  const services = getAppServices(platform);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <WindowWidthProvider>
              <PaletteProvider>
                <SessionContent />
              </PaletteProvider>
            </WindowWidthProvider>
          </SafeAreaProvider>
        </I18nextProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
