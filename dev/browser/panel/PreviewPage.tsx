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
  const restartApp = () => frameRef.current?.contentWindow?.location.reload();

  return (
    <div className="preview">
      <main className="phone">
        <iframe
          ref={frameRef}
          title="Moonwren app"
          src={STANDALONE_APP_PATH}
          onLoad={({ currentTarget }) => setDevice(currentTarget.contentWindow?.previewDevice)}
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
            <div>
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
