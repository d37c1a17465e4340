import { listConflictDoses, type DoseConflict } from '@moonwren/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  ActionButton,
  Column,
  Glyph,
  ListPanel,
  ListRow,
  Panel,
  Row,
  Typography,
} from '@components/ui';
import { useNow } from '@hooks/useNow';
import { openEntry } from '@navigation/rootNavigation';
import { SPACE } from '@theme/metrics';
import { usePalette } from '@theme/PaletteContext';
import { formatDoseTitle, formatIngredients } from '../formatMedicine';
import { useDoseAttribution } from '../hooks/useDoseAttribution';

interface DoseConflictPanelProps {
  babyName: string;
  /** The conflicts of one medicine. */
  conflicts: readonly DoseConflict[];
  onDismiss(): void;
}

/** Lists the conflicting doses. Each opens its form, so that a duplicate can be deleted. */
export function DoseConflictPanel({ babyName, conflicts, onDismiss }: DoseConflictPanelProps) {
  const { t } = useTranslation('medications');
  const { accents } = usePalette();
  const now = useNow();
  const getAttribution = useDoseAttribution();
  const conflict = conflicts.find(({ limit }) => !limit.isHeuristic) ?? conflicts[0];
  if (conflict === undefined) {
    return null;
  }
  const { medicine, isHeuristic } = conflict.limit;
  const accent = isHeuristic ? 'warning' : 'danger';
  const { tint } = accents[accent];
  return (
    <Panel style={{ backgroundColor: tint, borderColor: tint }}>
      <Row gap="medium">
        <Glyph icon={TriangleAlert} tone={accent} />
        <Column gap="none" fill>
          <Typography variant="label" tone={accent} role="alert">
            {t(`conflict.${conflict.kind}`, { baby: babyName, name: formatIngredients(medicine) })}
          </Typography>
          <Typography variant="detail" tone={accent}>
            {t(isHeuristic ? 'conflict.duplicateAdvice' : 'conflict.limitAdvice')}
          </Typography>
        </Column>
      </Row>
      <Column gap="none">
        <ListPanel>
          {listConflictDoses(conflicts).map((dose) => (
            <ListRow
              key={dose.id}
              title={formatDoseTitle(dose)}
              summary={t('status.given', getAttribution(dose, now))}
              onPress={() => openEntry(dose.id)}
            />
          ))}
        </ListPanel>
        <ActionButton
          label={t('conflict.dismiss')}
          accent={accent}
          emphasis="plain"
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({ dismissButton: { marginBottom: -SPACE.medium } });
