import { useRef, useState } from 'react';
import { BRAND_MARK } from '@assets/brandMark';
import type { BrowserDeviceControls } from '../platform/browserPlatform';
import { STANDALONE_APP_PATH } from '../protocol';
import { DeviceSection } from './DeviceSection';
import { MailboxSection } from './MailboxSection';
import { NotificationsSection } from './NotificationsSection';
import { SharedSection } from './SharedSection';
import { TestLoginsSection } from './TestLoginsSection';

export function PreviewPage() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [device, setDevice] = useState<BrowserDeviceControls>();
  // During a restart, `device` belongs to the unloaded page and must not be operated.
  const [isRestarting, setIsRestarting] = useState(false);

  function restartApp(): void {
    setIsRestarting(true);
    frameRef.current?.contentWindow?.location.reload();
  }

  function connectDevice(): void {
    setDevice(frameRef.current?.contentWindow?.previewDevice);
    setIsRestarting(false);
  }

  return (
    <div className="preview">
      <main className="phone">
        <iframe
          ref={frameRef}
          title="Moonwren app"
          src={STANDALONE_APP_PATH}
          onLoad={connectDevice}
        />
      </main>
      <aside className="panel" aria-label="Dev panel">
        <header>
          <svg viewBox={BRAND_MARK.viewBox} fillRule="evenodd" aria-hidden>
            <path d={BRAND_MARK.crescentPath} />
            <path d={BRAND_MARK.wrenPath} />
          </svg>
          <div>
            <h1>Moonwren preview</h1>
            <p className="muted">
              This panel stands in for the phone’s system, mail and app store.
            </p>
          </div>
        </header>
        {device && (
          <div className="columns">
            <div>
              <TestLoginsSection device={device} restartApp={restartApp} />
              <MailboxSection />
            </div>
            <div inert={isRestarting}>
              <DeviceSection device={device} restartApp={restartApp} />
              <NotificationsSection device={device} />
              <SharedSection device={device} />
            </div>
          </div>
        )}
      </aside>
    </div>
  );
}
