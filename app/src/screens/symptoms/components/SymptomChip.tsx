import { getSeverity, getSeverityLevel, SEVERITIES, type LoggedSymptoms } from '@moonwren/core';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { Chip, Glyph } from '@components/ui';
import { SIZE, SPACE } from '@theme/metrics';
import { createThemedStyles } from '@theme/PaletteContext';
import { describeSymptom, getSymptomLabel } from '../symptomLabels';

const BAR_HEIGHT_STEP = 4.5;
const INACTIVE_BAR_OPACITY = 0.25;

function SeverityBars({ level }: { level: number }) {
  const styles = useStyles();
  return (
    <View style={styles.bars}>
      {SEVERITIES.map(getSeverityLevel).map((barLevel) => (
        <View
          key={barLevel}
          style={[
            styles.bar,
            { height: barLevel * BAR_HEIGHT_STEP },
            barLevel > level && styles.inactiveBar,
          ]}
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

/** The severity replaces an icon of the same width, so selecting a chip never rewraps its row. */
export function SymptomChip({ symptom, logged, onPress }: SymptomChipProps) {
  const isSelected = logged.symptoms.includes(symptom);
  const severity = getSeverity(logged, symptom);
  return (
    <Chip
      label={getSymptomLabel(symptom)}
      aria-label={describeSymptom(symptom, severity)}
      isSelected={isSelected}
      repeatable={false}
      leading={
        isSelected ? (
          <SeverityBars level={getSeverityLevel(severity)} />
        ) : (
          <Glyph icon={Plus} tone="textMuted" size={SIZE.smallIcon} />
        )
      }
      onPress={onPress}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  bars: {
    width: SIZE.smallIcon,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  bar: {
    width: SPACE.tiny,
    borderRadius: SIZE.outline,
    backgroundColor: palette.accents.brand.color,
  },
  inactiveBar: { opacity: INACTIVE_BAR_OPACITY },
}));
