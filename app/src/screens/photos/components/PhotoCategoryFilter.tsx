import { PHOTO_CATEGORIES, type PhotoCategory } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '@components/ui';

interface PhotoCategoryFilterProps {
  /** Undefined selects every category. */
  value: PhotoCategory | undefined;
  onChange(category: PhotoCategory | undefined): void;
}

export function PhotoCategoryFilter({ value, onChange }: PhotoCategoryFilterProps) {
  const { t } = useTranslation('photos');
  return (
    <FilterChips
      label={t('categoryLabel')}
      values={PHOTO_CATEGORIES}
      value={value}
      getChip={(category) => ({
        label: category ? t(`category.${category}`) : t('allCategories'),
        accent: 'health',
      })}
      onChange={onChange}
    />
  );
}
