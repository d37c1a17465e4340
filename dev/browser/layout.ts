import { STANDALONE_PARAMETER } from './protocol';

const PANEL_PATH = '/panel/';

/**
 * Navigates to the dev panel whenever the window is wide and to the app alone whenever it is not.
 * Returns true if it is leaving the current page.
 */
export function redirectByWindowSize(): boolean {
  if (new URLSearchParams(location.search).has(STANDALONE_PARAMETER)) {
    return false;
  }
  const wideWindow = matchMedia('(min-width: 900px) and (min-height: 500px)');
  function redirect(): boolean {
    const path = wideWindow.matches ? PANEL_PATH : '/';
    const isLeaving = location.pathname !== path;
    if (isLeaving) {
      location.replace(path);
    }
    return isLeaving;
  }
  wideWindow.addEventListener('change', redirect);
  return redirect();
}
