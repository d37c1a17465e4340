import { PHOTO_CATEGORIES, type PhotoCategory } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@components/ui';
import { SPACE } from '@theme/metrics';

interface PhotoCategoryFilterProps {
  /** Undefined selects every category. */
  value: PhotoCategory | undefined;
  onChange(category: PhotoCategory | undefined): void;
}

export function PhotoCategoryFilter({ value, onChange }: PhotoCategoryFilterProps) {
  const { t } = useTranslation('photos');
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      role="radiogroup"
      aria-label={t('categoryLabel')}
      style={styles.scrollView}
      contentContainerStyle={styles.content}>
      {[undefined, ...PHOTO_CATEGORIES].map((category) => (
        <Chip
          key={category ?? 'all'}
          role="radio"
          accent="health"
          label={category ? t(`category.${category}`) : t('allCategories')}
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.gutter },
  content: { gap: SPACE.small, paddingHorizontal: SPACE.gutter },
});
