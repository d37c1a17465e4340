import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { DeviceState, PermissionSetting } from '../../standIns/deviceState';
import { Section, type DeviceSectionProps } from './Section';

const PERMISSION_LABELS: Record<PermissionSetting, string> = {
  undetermined: 'Allow when asked',
  deniedOnRequest: 'Deny when asked',
  granted: 'Allowed',
  denied: 'Denied',
};

const BILLING_LABELS: Record<DeviceState['billingOutcome'], string> = {
  succeed: 'Succeed',
  fail: 'Fail',
  cancel: 'Are cancelled',
};

interface SelectRowProps<Value extends string> {
  label: string;
  optionLabels: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

function SelectRow<Value extends string>({
  label,
  optionLabels,
  value,
  onChange,
}: SelectRowProps<Value>) {
  return (
    <label className="row">
      {label}
      <select value={value} onChange={({ target }) => onChange(target.value as Value)}>
        {Object.entries<string>(optionLabels).map(([option, optionLabel]) => (
          <option key={option} value={option}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

/** Each host name is its own origin with its own storage, and so another phone. */
function getOtherPhoneUrl(): string {
  const url = new URL(location.href);
  url.hostname = url.hostname === 'localhost' ? '127.0.0.1' : 'localhost';
  return url.href;
}

export function DeviceSection({ device, restartApp }: DeviceSectionProps) {
  const { isOffline, permissions, billingOutcome, keepAwakeCount, systemSettingsOpenCount } =
    useStore(device.store);
  const setOffline = useMutation({ mutationFn: device.setOffline });

  return (
    <Section
      title="Phone"
      error={setOffline.error}
      actions={
        <>
          <a className="link" href={getOtherPhoneUrl()} target="_blank" rel="noreferrer">
            Second phone
          </a>
          <button className="link" onClick={restartApp}>
            Restart app
          </button>
        </>
      }>
      <label className="row">
        Offline
        <input
          type="checkbox"
          role="switch"
          checked={setOffline.isPending ? setOffline.variables : isOffline}
          onChange={({ target }) => setOffline.mutate(target.checked)}
        />
      </label>
      <SelectRow
        label="Notifications"
        optionLabels={PERMISSION_LABELS}
        value={permissions.notifications}
        onChange={(setting) => device.setPermission('notifications', setting)}
      />
      <SelectRow
        label="Camera"
        optionLabels={PERMISSION_LABELS}
        value={permissions.camera}
        onChange={(setting) => device.setPermission('camera', setting)}
      />
      {systemSettingsOpenCount > 0 && (
        <p role="status">The app opened the phone’s settings. Change its permissions above.</p>
      )}
      <SelectRow
        label="Purchases"
        optionLabels={BILLING_LABELS}
        value={billingOutcome}
        onChange={(outcome) => device.store.setState({ billingOutcome: outcome })}
      />
      <div className="row">
        Screen
        <span className="muted">{keepAwakeCount > 0 ? 'Kept awake' : 'May lock'}</span>
      </div>
    </Section>
  );
}
