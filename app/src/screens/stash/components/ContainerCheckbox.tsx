import type { ContainerState } from '@moonwren/core';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { StyleSheet } from 'react-native';
import { Column, Glyph, Touchable, Typography } from '@components/ui';
import { SIZE, SPACE } from '@theme/metrics';
import type { Accent } from '@theme/palette';
import { ContainerDetails } from './ContainerDetails';

interface ContainerCheckboxProps {
  state: ContainerState;
  title: string;
  accent: Accent;
  isChecked: boolean;
  onToggle(): void;
}

export function ContainerCheckbox({
  state,
  title,
  accent,
  isChecked,
  onToggle,
}: ContainerCheckboxProps) {
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onToggle} style={styles.row}>
      <Glyph
        icon={isChecked ? SquareCheck : Square}
        tone={isChecked ? accent : 'textMuted'}
        size={SIZE.largeIcon}
      />
      <Column gap="none" fill>
        <Typography variant="strong">{title}</Typography>
        <ContainerDetails state={state} hasLocation />
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.medium,
    paddingVertical: SPACE.small,
  },
});
