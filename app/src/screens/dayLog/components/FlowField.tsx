import { FLOWS, type LogStage } from '@moonwren/core';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Panel, SegmentedControl } from '@components/ui';
import type { DayLogFormState } from '../hooks/useDayLogForm';

export function FlowField({ form, stage }: { form: DayLogFormState; stage: LogStage }) {
  const { t } = useTranslation('dayLog');
  const { field } = useController({ control: form.control, name: 'flow' });
  const label = t(`flowLabel.${stage}`);
  return (
    <Panel title={label}>
      <SegmentedControl
        label={label}
        options={FLOWS.map((flow) => ({ value: flow, label: t(`flow.${flow}`) }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Panel>
  );
}
