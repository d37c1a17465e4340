import { FLOWS, type Flow, type LogStage } from '@moonwren/core';
import Droplet from 'lucide-react-native/icons/droplet';
import DropletOff from 'lucide-react-native/icons/droplet-off';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Panel, Row, Touchable, Typography } from '@components/ui';
import { getEmphasisColors } from '@theme/emphasis';
import { CORNER, SIZE, SPACE } from '@theme/metrics';
import { getToneColor } from '@theme/palette';
import { usePalette } from '@theme/PaletteContext';
import type { DayLogFormState } from '../hooks/useDayLogForm';

/** Below this width the five labels need part of the card's padding. */
const NARROW_WINDOW_WIDTH = 350;

const FLOW_ICON_PROPS: Record<Flow, { size: number; fillOpacity: number }> = {
  none: { size: SIZE.icon, fillOpacity: 0 },
  spotting: { size: SIZE.smallIcon, fillOpacity: 0 },
  light: { size: SIZE.icon, fillOpacity: 0.2 },
  medium: { size: SIZE.icon, fillOpacity: 0.55 },
  heavy: { size: SIZE.largeIcon, fillOpacity: 1 },
};

interface FlowOptionProps {
  flow: Flow;
  isSelected: boolean;
  onPress(): void;
}

function FlowOption({ flow, isSelected, onPress }: FlowOptionProps) {
  const { t } = useTranslation('dayLog');
  const palette = usePalette();
  const minWidth = SIZE.target * useWindowDimensions().fontScale;
  const Icon = flow === 'none' ? DropletOff : Droplet;
  const accent = flow === 'none' ? 'brand' : 'menstrual';
  const { tone, ...colors } = getEmphasisColors(palette, accent, isSelected ? 'tinted' : 'neutral');
  const color = getToneColor(palette, tone);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      repeatable
      onPress={onPress}
      style={[styles.option, colors, { minWidth }, isSelected && { borderColor: color }]}>
      <View style={styles.icon}>
        <Icon aria-hidden color={color} fill={color} {...FLOW_ICON_PROPS[flow]} />
      </View>
      <Typography variant="small" tone={tone}>
        {t(`flow.${flow}`)}
      </Typography>
    </Touchable>
  );
}

export function FlowField({ form, stage }: { form: DayLogFormState; stage: LogStage }) {
  const { t } = useTranslation('dayLog');
  const { field } = useController({ control: form.control, name: 'flow' });
  const backgroundColor = usePalette().fill;
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const label = t(`flowLabel.${stage}`);
  return (
    <Panel title={label}>
      <Row
        gap="none"
        wrap
        role="radiogroup"
        aria-label={label}
        style={[styles.track, { backgroundColor }, isNarrow && styles.widenedTrack]}>
        {FLOWS.map((flow) => (
          <FlowOption
            key={flow}
            flow={flow}
            isSelected={flow === field.value}
            onPress={() => field.onChange(flow)}
          />
        ))}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: CORNER.control },
  widenedTrack: { marginHorizontal: -SPACE.small },
  option: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACE.small,
    borderRadius: CORNER.control,
    borderWidth: SIZE.outline,
  },
  icon: { height: SIZE.largeIcon, justifyContent: 'center' },
});
