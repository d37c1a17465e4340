import { FLOWS, type Flow, type LogStage } from '@moonwren/core';
import Droplet from 'lucide-react-native/icons/droplet';
import DropletOff from 'lucide-react-native/icons/droplet-off';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Panel, Row, Touchable, Typography } from '@components/ui';
import { getEmphasisColors } from '@theme/emphasis';
import { CORNER, SIZE, SPACE } from '@theme/metrics';
import { getToneColor } from '@theme/palette';
import { usePalette } from '@theme/PaletteContext';
import { useHasLargeText, useIsCompactWindow } from '@theme/WindowWidthContext';
import type { DayLogFormState } from '../hooks/useDayLogForm';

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
  const hasLargeText = useHasLargeText();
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
      style={[
        styles.option,
        colors,
        hasLargeText && styles.wideOption,
        isSelected && { borderColor: color },
      ]}>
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
  const isCompact = useIsCompactWindow();
  const label = t(`flowLabel.${stage}`);
  return (
    <Panel title={label}>
      <Row
        gap="none"
        wrap
        role="radiogroup"
        aria-label={label}
        style={[styles.track, { backgroundColor }, isCompact && styles.widenedTrack]}>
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
  // On a small phone the five labels need part of the card's padding.
  widenedTrack: { marginHorizontal: -SPACE.small },
  option: {
    flex: 1,
    minWidth: SIZE.target,
    alignItems: 'center',
    paddingVertical: SPACE.small,
    borderRadius: CORNER.control,
    borderWidth: SIZE.outline,
  },
  wideOption: { minWidth: '40%' },
  icon: { height: SIZE.largeIcon, justifyContent: 'center' },
});
