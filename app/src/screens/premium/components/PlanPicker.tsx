import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { Column, Glyph, Row, Touchable, Typography } from '@components/ui';
import type { BillingPlan } from '@platform/billing';
import { CORNER, SIZE, SPACE } from '@theme/metrics';
import { createThemedStyles } from '@theme/PaletteContext';

interface PlanPickerProps {
  plans: readonly BillingPlan[];
  selectedPlanId: string;
  onSelect(planId: string): void;
}

export function PlanPicker({ plans, selectedPlanId, onSelect }: PlanPickerProps) {
  const { t } = useTranslation('premium');
  const styles = useStyles();
  return (
    <Column gap="small" role="radiogroup" aria-label={t('plans')}>
      {plans.map(({ id, period, price }) => {
        const isSelected = id === selectedPlanId;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isSelected}
            repeatable
            onPress={() => onSelect(id)}
            style={[styles.plan, isSelected && styles.selectedPlan]}>
            <Glyph
              icon={isSelected ? CircleCheck : Circle}
              tone={isSelected ? 'brand' : 'textMuted'}
              size={SIZE.largeIcon}
            />
            <Row fill wrap justify="space-between">
              <Typography variant="strong">{t(`plan.${period}`)}</Typography>
              <Typography tone="textSoft">{t(`price.${period}`, { price })}</Typography>
            </Row>
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = createThemedStyles((palette) => ({
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.medium,
    padding: SPACE.gutter,
    borderRadius: CORNER.card,
    borderWidth: SIZE.outline,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  selectedPlan: { borderColor: palette.accents.brand.color },
}));
