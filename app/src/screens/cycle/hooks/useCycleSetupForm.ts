import {
  validateCycleSetup,
  type CycleHistory,
  type CycleSetup,
  type DraftChange,
} from '@moonwren/core';
import { useValidatedForm } from '@components/form';
import { useCycleSettings } from './useCycleHistory';

/** Returns the form, and the function that turns its lengths into the settings change. */
export function useCycleSetupForm(
  history: CycleHistory,
  { skipsPeriod }: Pick<CycleSetup, 'skipsPeriod'>,
) {
  const settings = useCycleSettings();
  const form = useValidatedForm<CycleSetup>(
    { avgCycleLen: settings.avgCycleLen, avgPeriodLen: settings.avgPeriodLen, skipsPeriod },
    (values) => validateCycleSetup(history, values),
  );
  const createSettingsChange = ({ avgCycleLen, avgPeriodLen }: CycleSetup): DraftChange => ({
    collection: 'cycleSettings',
    record: { ...settings, avgCycleLen, avgPeriodLen },
  });
  return { form, createSettingsChange };
}
