import { createRoot } from 'react-dom/client';
import { App } from '../../app/src/App';
import { redirectByWindowSize } from './layout';
import { completePendingSignIn } from './pendingSignIn';
import { createBrowserPlatform } from './platform/browserPlatform';

const container = document.getElementById('root');

if (container && !redirectByWindowSize()) {
  // A browser otherwise loads each font on first use, which delays the first text.
  document.fonts.forEach((font) => void font.load());
  const { platform, controls } = createBrowserPlatform();
  window.previewDevice = controls;
  void completePendingSignIn(platform).then(() =>
    createRoot(container).render(<App platform={platform} />),
  );
}
