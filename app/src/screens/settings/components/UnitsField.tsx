import { UNIT_SYSTEMS } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { FieldFrame, SegmentedControl } from '@components/ui';
import { useUnits, useUpdateUser } from '@hooks/useUser';

/** Saves the user's unit system at once. */
export function UnitsField() {
  const { t } = useTranslation('settings', { keyPrefix: 'units' });
  const units = useUnits();
  const updateUser = useUpdateUser();
  return (
    <FieldFrame label={t('label')} hint={t(`hint.${units}`)}>
      <SegmentedControl
        label={t('label')}
        options={UNIT_SYSTEMS.map((value) => ({ value, label: t(value) }))}
        value={units}
        onChange={(value) => updateUser({ units: value })}
      />
    </FieldFrame>
  );
}
