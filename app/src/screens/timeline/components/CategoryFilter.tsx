import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@components/ui';
import { EVENT_CATEGORIES, type EventCategory } from '@screens/entries/types';
import { SPACE } from '@theme/metrics';

interface CategoryFilterProps {
  /** Undefined selects every category. */
  value: EventCategory | undefined;
  onChange(category: EventCategory | undefined): void;
}

export const CategoryFilter = memo(function CategoryFilterView({
  value,
  onChange,
}: CategoryFilterProps) {
  const { t } = useTranslation(['timeline', 'entries']);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      role="radiogroup"
      aria-label={t('filter.label')}
      style={styles.scrollView}
      contentContainerStyle={styles.content}>
      {[undefined, ...EVENT_CATEGORIES].map((category) => (
        <Chip
          key={category ?? 'all'}
          role="radio"
          label={category ? t(`entries:category.${category}`) : t('filter.all')}
          accent={category}
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACE.gutter, marginVertical: SPACE.small },
  content: { gap: SPACE.small, paddingHorizontal: SPACE.gutter },
});
