import {
  convertToMetric,
  PUMP_GOAL_ML_RANGE,
  PUMP_REMINDER_MINUTES_RANGE,
  pumpingPreferencesSchema,
  roundTo,
  validateWithSchema,
  type PumpingPreferences,
  type UnitSystem,
} from '@moonwren/core';
import { mapValues, noop, pickBy } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ClockTimeField,
  FormScreen,
  NumberField,
  QuantityField,
  useValidatedForm,
} from '@components/form';
import { NotificationPermissionNotice } from '@components/NotificationPermissionNotice';
import { Column, Row, Separator, ToggleRow } from '@components/ui';
import { usePlatform } from '@hooks/useServices';
import { useUpdateUser, useUser } from '@hooks/useUser';
import { requestPermissionOnce } from '@store/permissionStore';

type PreferenceName = keyof PumpingPreferences;
type PreferenceValues = PumpingPreferences & { isEnabled: Record<PreferenceName, boolean> };

const MINUTES_PER_HOUR = 60;
const HOURS_CONVERSION = {
  toDisplay: (minutes: number) => roundTo(minutes / MINUTES_PER_HOUR, 2),
  fromDisplay: (hours: number) => Math.round(hours * MINUTES_PER_HOUR),
};
const HOURS_STEP = 0.5;

function getDefaultPreferences(units: UnitSystem): Required<PumpingPreferences> {
  return {
    reminderMinutes: 3 * MINUTES_PER_HOUR,
    quietHours: { start: '22:00', end: '06:00' },
    dailyGoalMl: units === 'metric' ? 600 : convertToMetric(20, 'flOz'),
  };
}

/** An enabled preference is required, and a disabled one is dropped. */
function validatePreferences({ isEnabled, ...values }: Partial<PreferenceValues>) {
  const mask = pickBy({ ...isEnabled }, Boolean) as Record<PreferenceName, true>;
  return validateWithSchema(pumpingPreferencesSchema.pick(mask).required(), values);
}

export function PumpingPreferencesScreen() {
  const { t } = useTranslation('pumping');
  const { notifications } = usePlatform();
  const { units, pumping = {} } = useUser();
  const updateUser = useUpdateUser();
  const defaults = getDefaultPreferences(units);
  const form = useValidatedForm<PreferenceValues, PumpingPreferences>(
    { ...defaults, ...pumping, isEnabled: mapValues(defaults, (_, name) => name in pumping) },
    validatePreferences,
  );
  const { control } = form;
  const isEnabled = useWatch({ control, name: 'isEnabled' });

  const getToggleProps = (name: PreferenceName) => ({
    accent: 'pump' as const,
    value: isEnabled[name],
    onChange(value: boolean) {
      form.setValue(`isEnabled.${name}`, value, { shouldDirty: true });
      if (value && name === 'reminderMinutes') {
        requestPermissionOnce(notifications).catch(noop);
      }
    },
  });

  return (
    <FormScreen
      title={t('preferences.title')}
      accent="pump"
      form={form}
      onSubmit={(preferences) => updateUser({ pumping: preferences })}>
      <ToggleRow
        {...getToggleProps('reminderMinutes')}
        label={t('preferences.reminder')}
        summary={t('preferences.reminderSummary')}
      />
      {isEnabled.reminderMinutes && (
        <>
          <NotificationPermissionNotice />
          <NumberField
            control={control}
            name="reminderMinutes"
            label={t('preferences.interval')}
            suffix={t('preferences.hours')}
            range={mapValues(PUMP_REMINDER_MINUTES_RANGE, HOURS_CONVERSION.toDisplay)}
            step={HOURS_STEP}
            conversion={HOURS_CONVERSION}
            accent="pump"
          />
          <ToggleRow
            {...getToggleProps('quietHours')}
            label={t('preferences.quietHours')}
            summary={t('preferences.quietSummary')}
          />
          {isEnabled.quietHours && (
            <Row align="flex-start">
              <Column fill>
                <ClockTimeField
                  control={control}
                  name="quietHours.start"
                  label={t('preferences.quietStart')}
                />
              </Column>
              <Column fill>
                <ClockTimeField
                  control={control}
                  name="quietHours.end"
                  label={t('preferences.quietEnd')}
                />
              </Column>
            </Row>
          )}
        </>
      )}
      <Separator />
      <ToggleRow
        {...getToggleProps('dailyGoalMl')}
        label={t('goal.label')}
        summary={t('preferences.goalSummary')}
      />
      {isEnabled.dailyGoalMl && (
        <QuantityField
          control={control}
          name="dailyGoalMl"
          label={t('preferences.goalAmount')}
          quantity="volume"
          range={PUMP_GOAL_ML_RANGE}
          accent="pump"
          hasStepper
        />
      )}
    </FormScreen>
  );
}
