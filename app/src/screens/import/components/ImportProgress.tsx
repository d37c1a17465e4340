import { useTranslation } from 'react-i18next';
import { createStore, useStore } from 'zustand';
import { Column, ProgressMeter, Row, Typography } from '@components/ui';
import { SIZE } from '@theme/metrics';

const PERCENT_SCALE = 100;

/** Progress is kept outside React state, so that a step re-renders the meter alone. */
export function createProgressStore() {
  const store = createStore(() => 0);
  return {
    store,
    reportProgress: (fraction: number) => store.setState(Math.floor(fraction * PERCENT_SCALE)),
  };
}

interface ImportProgressProps {
  label: string;
  store: ReturnType<typeof createProgressStore>['store'];
}

export function ImportProgress({ label, store }: ImportProgressProps) {
  const { t } = useTranslation('import');
  const percent = useStore(store);
  return (
    <Column gap="small" justify="center" style={{ minHeight: SIZE.mainButton }}>
      <Row justify="space-between">
        <Typography variant="label">{label}</Typography>
        <Typography variant="detail" tone="textSoft">
          {t('percent', { percent })}
        </Typography>
      </Row>
      <ProgressMeter label={label} fraction={percent / PERCENT_SCALE} />
    </Column>
  );
}
