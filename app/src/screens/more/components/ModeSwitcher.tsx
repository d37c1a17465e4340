import { MODES, type Mode } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@components/ui';
import { useDatabaseStatus, useRecords } from '@hooks/useRecords';
import { useUpdateUser, useUser } from '@hooks/useUser';
import { MODE_OPTIONS } from '@screens/onboarding/modeOptions';
import { useActivePregnancy } from '@screens/pregnancy/hooks/useActivePregnancy';
import { returnToTab } from '@navigation/rootNavigation';

export function ModeSwitcher() {
  const { t } = useTranslation('more', { keyPrefix: 'mode' });
  const { navigate } = useNavigation();
  const user = useUser();
  const updateUser = useUpdateUser();
  const hasCompletedPull = useDatabaseStatus((status) => status.hasCompletedPull);
  const hasData: Record<Mode, boolean> = {
    cycle: useRecords('cycleSettings').length > 0,
    pregnant: useActivePregnancy() !== undefined,
    baby: useRecords('babies').length > 0,
  };

  async function switchMode(mode: Mode) {
    // Before the first complete pull, setup could duplicate records that the server already has.
    if (!hasData[mode] && hasCompletedPull) {
      navigate(MODE_OPTIONS[mode].setupRoute);
    } else if (mode !== user.mode && (await updateUser({ mode }))) {
      returnToTab('Today');
    }
  }

  return (
    <SegmentedControl
      label={t('label')}
      options={MODES.map((mode) => ({ value: mode, label: t(mode) }))}
      value={user.mode}
      onChange={switchMode}
    />
  );
}
