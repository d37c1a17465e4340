import {
  getPumpedMl,
  PUMP_SIDE_ML_RANGE,
  PUMP_TOTAL_ML_RANGE,
  type PumpSession,
} from '@moonwren/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { QuantityField } from '@components/form';
import { ActionButton, Column, Row, SegmentedControl } from '@components/ui';
import {
  getEnteredVolumes,
  getVolumeMode,
  VOLUME_MODES,
  type PumpFormState,
} from '../hooks/usePumpForm';

const VOLUME_FIELDS = ['leftMl', 'rightMl', 'amountMl'] as const;

/** The volumes start empty, since a default would be saved as a measurement. */
export function VolumeFields({
  form,
  lastSession,
}: {
  form: PumpFormState;
  lastSession?: PumpSession;
}) {
  const { t } = useTranslation(['pumping', 'timers']);
  const { control, getValues, setValue } = form;
  const volumeMode = useWatch({ control, name: 'volumeMode' });
  const fieldProps = { control, quantity: 'volume', accent: 'pump', hasStepper: true } as const;

  function changeMode(nextMode: typeof volumeMode) {
    const pumpedMl = getPumpedMl(getEnteredVolumes(getValues()));
    if (nextMode === 'total' && pumpedMl !== undefined) {
      setValue('amountMl', pumpedMl);
    }
    setValue('volumeMode', nextMode);
  }

  function copyVolumes(session: PumpSession) {
    setValue('volumeMode', getVolumeMode(session));
    for (const name of VOLUME_FIELDS) {
      setValue(name, session[name], { shouldDirty: true });
    }
  }

  return (
    <Column>
      <Row wrap>
        <Column fill>
          <SegmentedControl
            label={t('form.measure')}
            options={VOLUME_MODES.map((value) => ({ value, label: t(`form.${value}`) }))}
            value={volumeMode}
            onChange={changeMode}
          />
        </Column>
        {lastSession && (
          <ActionButton
            accent="pump"
            label={t('form.sameAsLast')}
            onPress={() => copyVolumes(lastSession)}
          />
        )}
      </Row>
      {volumeMode === 'total' ? (
        <QuantityField
          {...fieldProps}
          name="amountMl"
          label={t('form.totalAmount')}
          range={PUMP_TOTAL_ML_RANGE}
        />
      ) : (
        (['left', 'right'] as const).map((side) => (
          <QuantityField
            key={side}
            {...fieldProps}
            name={`${side}Ml`}
            label={t(`timers:side.${side}`)}
            range={PUMP_SIDE_ML_RANGE}
          />
        ))
      )}
    </Column>
  );
}
