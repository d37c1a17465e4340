import {
  getSeverity,
  getSeverityLevel,
  isUrgentSymptom,
  SEVERITIES,
  type LoggedSymptoms,
  type Severity,
} from '@moonwren/core';
import { View } from 'react-native';
import { Chip } from '@components/ui';
import { CORNER, SPACE } from '@theme/metrics';
import { createThemedStyles } from '@theme/PaletteContext';
import { describeSymptom, getSymptomLabel } from '../symptomLabels';

const METER_HEIGHT = 3;
const INACTIVE_SEGMENT_OPACITY = 0.25;

function SeverityMeter({ severity }: { severity: Severity }) {
  const styles = useStyles();
  return (
    <View style={styles.meter}>
      {SEVERITIES.map((key, index) => (
        <View
          key={key}
          style={[styles.segment, index >= getSeverityLevel(severity) && styles.inactiveSegment]}
        />
      ))}
    </View>
  );
}

interface SymptomChipProps {
  symptom: string;
  logged: LoggedSymptoms;
  onPress(): unknown;
}

/** The severity meter takes no width, so selecting a chip never rewraps its row. */
export function SymptomChip({ symptom, logged, onPress }: SymptomChipProps) {
  const severity = getSeverity(logged, symptom);
  return (
    <Chip
      label={getSymptomLabel(symptom)}
      aria-label={describeSymptom(symptom, severity)}
      isSelected={logged.symptoms.includes(symptom)}
      accent={isUrgentSymptom(symptom) ? 'danger' : 'brand'}
      repeatable={false}
      leading={severity && <SeverityMeter severity={severity} />}
      onPress={onPress}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  meter: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: METER_HEIGHT,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: METER_HEIGHT,
  },
  segment: {
    width: SPACE.small,
    height: METER_HEIGHT,
    borderRadius: CORNER.round,
    backgroundColor: palette.accents.brand.color,
  },
  inactiveSegment: { opacity: INACTIVE_SEGMENT_OPACITY },
}));
