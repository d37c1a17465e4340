import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FilterChips } from '@components/ui';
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
    <FilterChips
      label={t('filter.label')}
      values={EVENT_CATEGORIES}
      value={value}
      getChip={(category) => ({
        label: category ? t(`entries:category.${category}`) : t('filter.all'),
        accent: category,
      })}
      onChange={onChange}
      style={styles.filter}
    />
  );
});

const styles = StyleSheet.create({ filter: { marginVertical: SPACE.small } });
