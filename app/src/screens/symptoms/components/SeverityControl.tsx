import { isUrgentSymptom, SEVERITIES, type Severity } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, SegmentedControl, Typography } from '@components/ui';
import { getSymptomLabel } from '../symptomLabels';

/** In a row narrower than their sum, the control wraps below the label. */
const LABEL_MIN_WIDTH = 106;
const CONTROL_MIN_WIDTH = 210;

interface SeverityControlProps {
  symptom: string;
  severity: Severity | undefined;
  onChange(severity: Severity): unknown;
}

export function SeverityControl({ symptom, severity, onChange }: SeverityControlProps) {
  const { t } = useTranslation(['symptoms', 'dayLog']);
  if (isUrgentSymptom(symptom)) {
    return null;
  }
  const label = getSymptomLabel(symptom);
  return (
    <Row gap="tiny" wrap>
      <Typography variant="label" style={styles.label}>
        {label}
      </Typography>
      <View style={styles.control}>
        <SegmentedControl
          label={t('dayLog:severityOf', { symptom: label })}
          options={SEVERITIES.map((value) => ({ value, label: t(`severity.${value}`) }))}
          value={severity}
          onChange={onChange}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: LABEL_MIN_WIDTH },
  control: { flexGrow: 1, flexBasis: CONTROL_MIN_WIDTH },
});
