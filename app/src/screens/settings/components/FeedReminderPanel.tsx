import { FEED_REMINDER_MINUTES_RANGE, MINUTE_MS } from '@moonwren/core';
import { clamp } from 'es-toolkit';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { NotificationPermissionNotice } from '@components/NotificationPermissionNotice';
import { Column, GlyphButton, Panel, Row, ToggleRow, Typography } from '@components/ui';
import { useRecords } from '@hooks/useRecords';
import { usePlatform } from '@hooks/useServices';
import { useUpdateUser, useUser } from '@hooks/useUser';
import { formatDuration } from '@i18n/formatDuration';
import { requestPermissionOnce } from '@store/permissionStore';

const DEFAULT_INTERVAL_MINUTES = 180;
const STEP_MINUTES = 15;

function IntervalStepper({ minutes }: { minutes: number }) {
  const { t } = useTranslation('settings', { keyPrefix: 'feedReminder' });
  const updateUser = useUpdateUser();
  const { min, max } = FEED_REMINDER_MINUTES_RANGE;

  function renderStepButton(direction: 1 | -1) {
    const feedReminderMinutes = clamp(minutes + direction * STEP_MINUTES, min, max);
    return (
      <GlyphButton
        icon={direction === 1 ? Plus : Minus}
        label={t(direction === 1 ? 'increase' : 'decrease')}
        accent="feed"
        repeatable
        disabled={feedReminderMinutes === minutes}
        onPress={() => updateUser({ feedReminderMinutes })}
      />
    );
  }

  return (
    <Row>
      {renderStepButton(-1)}
      <Column fill gap="none" align="center">
        <Typography variant="figure" aria-live="polite">
          {formatDuration(minutes * MINUTE_MS)}
        </Typography>
        <Typography variant="small" tone="textSoft">
          {t('interval')}
        </Typography>
      </Column>
      {renderStepButton(1)}
    </Row>
  );
}

export function FeedReminderPanel() {
  const { t } = useTranslation('settings', { keyPrefix: 'feedReminder' });
  const { notifications } = usePlatform();
  const minutes = useUser().feedReminderMinutes;
  const updateUser = useUpdateUser();
  const isShared = useRecords('memberships').some(({ role }) => role === 'caregiver');

  async function toggleReminder(isEnabled: boolean) {
    await updateUser({ feedReminderMinutes: isEnabled ? DEFAULT_INTERVAL_MINUTES : undefined });
    if (isEnabled) {
      await requestPermissionOnce(notifications);
    }
  }

  return (
    <Panel>
      <ToggleRow
        label={t('label')}
        summary={t('summary')}
        accent="feed"
        value={minutes !== undefined}
        onChange={toggleReminder}
      />
      {minutes !== undefined && (
        <>
          <IntervalStepper minutes={minutes} />
          {isShared && (
            <Typography variant="small" tone="textMuted">
              {t('sharedHint')}
            </Typography>
          )}
          <NotificationPermissionNotice />
        </>
      )}
    </Panel>
  );
}
