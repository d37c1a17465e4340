import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { redirectByWindowSize } from '../layout';
import { PreviewPage } from './PreviewPage';

const container = document.getElementById('root');

// The preview server is on loopback, so it is reachable while the computer is offline.
const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

if (container && !redirectByWindowSize()) {
  createRoot(container).render(
    <QueryClientProvider client={queryClient}>
      <PreviewPage />
    </QueryClientProvider>,
  );
}
