import type { Baby } from '@moonwren/core';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteProps } from '@navigation/types';
import { RequireBaby } from '@screens/babies/RequireBaby';
import { MedicinesSection } from '@screens/medications/MedicinesSection';
import { PhotosSection } from '@screens/photos/PhotosSection';
import { TeethSection } from '@screens/teething/TeethSection';
import { NowSection } from './NowSection';
import type { HealthSection } from './sections';

const SECTION_COMPONENTS: Record<HealthSection, ComponentType<{ baby: Baby }>> = {
  now: NowSection,
  medicines: MedicinesSection,
  teeth: TeethSection,
  photos: PhotosSection,
};

export function HealthScreen({ route }: RouteProps<'Health'>) {
  const { t } = useTranslation('health');
  const Section = SECTION_COMPONENTS[route.params?.section ?? 'now'];
  return (
    <RequireBaby kind="pushed" title={t('title')}>
      {(baby) => <Section baby={baby} />}
    </RequireBaby>
  );
}
