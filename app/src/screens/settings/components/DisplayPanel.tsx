import { DAY_START_HOUR, NIGHT_MODES, NIGHT_START_HOUR } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { FieldFrame, Panel, SegmentedControl } from '@components/ui';
import { useUpdateUser, useUser } from '@hooks/useUser';
import { formatHour } from '@i18n/formatTime';
import { UnitsField } from './UnitsField';

export function DisplayPanel() {
  const { t } = useTranslation('settings');
  const user = useUser();
  const updateUser = useUpdateUser();
  const nightHours = { start: formatHour(NIGHT_START_HOUR), end: formatHour(DAY_START_HOUR) };
  return (
    <Panel>
      <UnitsField />
      <FieldFrame label={t('nightMode.label')} hint={t('nightMode.hint', nightHours)}>
        <SegmentedControl
          label={t('nightMode.label')}
          options={NIGHT_MODES.map((value) => ({ value, label: t(`nightMode.${value}`) }))}
          value={user.nightMode}
          onChange={(nightMode) => updateUser({ nightMode })}
        />
      </FieldFrame>
    </Panel>
  );
}
