import { Children, type ReactNode } from 'react';
import type { BrowserDeviceControls } from '../platform/browserPlatform';

export interface DeviceSectionProps {
  device: BrowserDeviceControls;
  restartApp(): void;
}

interface SectionProps {
  title: string;
  /** Shown when there are no `children`. */
  emptyText?: string;
  error?: Error | null;
  actions?: ReactNode;
  children: ReactNode;
}

export function Section({ title, emptyText, error, actions, children }: SectionProps) {
  return (
    <section aria-label={title}>
      <div className="section-heading">
        <h2>{title}</h2>
        {actions}
      </div>
      <div className="card">
        {Children.count(children) > 0 ? children : <p className="muted">{emptyText}</p>}
        {error && (
          <p role="alert">
            That didn’t work ({error.message}). Check the terminal that runs the preview.
          </p>
        )}
      </div>
    </section>
  );
}
