import { GLUCOSE_UNITS, type GlucoseUnit } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { ClockTimeButton } from '@components/form';
import { NotificationPermissionNotice } from '@components/NotificationPermissionNotice';
import { Panel, SegmentedControl, ToggleRow } from '@components/ui';
import { usePlatform } from '@hooks/useServices';
import { requestPermissionOnce } from '@store/permissionStore';
import { useWellnessPreferences } from '../hooks/useWellnessPreferences';

const DEFAULT_REMINDER_TIME = '09:00';

export function GlucoseUnitControl() {
  const { t } = useTranslation('wellness');
  const { glucoseUnit, updatePreferences } = useWellnessPreferences();
  return (
    <SegmentedControl<GlucoseUnit>
      label={t('field.glucoseUnit')}
      options={GLUCOSE_UNITS.map((value) => ({ value, label: t(`unit.${value}`) }))}
      value={glucoseUnit}
      onChange={(unit) => updatePreferences({ glucoseUnit: unit })}
    />
  );
}

export function VitaminReminderPanel() {
  const { t } = useTranslation('wellness');
  const { notifications } = usePlatform();
  const { vitaminReminderTime, updatePreferences } = useWellnessPreferences();

  async function toggleReminder(isEnabled: boolean) {
    await updatePreferences({ vitaminReminderTime: isEnabled ? DEFAULT_REMINDER_TIME : undefined });
    if (isEnabled) {
      await requestPermissionOnce(notifications);
    }
  }

  return (
    <Panel>
      <ToggleRow
        label={t('vitamin.reminder')}
        summary={t('vitamin.reminderSummary')}
        value={vitaminReminderTime !== undefined}
        onChange={toggleReminder}
      />
      {vitaminReminderTime !== undefined && (
        <>
          <ClockTimeButton
            label={t('vitamin.reminderTime')}
            value={vitaminReminderTime}
            onChange={(clockTime) => updatePreferences({ vitaminReminderTime: clockTime })}
          />
          <NotificationPermissionNotice />
        </>
      )}
    </Panel>
  );
}
