import type { Baby } from '@moonwren/core';
import type { ComponentType } from 'react';
import { useSelectedBaby } from '@hooks/useBabies';
import type { RouteProps } from '@navigation/types';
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
  const { baby } = useSelectedBaby();
  const Section = SECTION_COMPONENTS[route.params?.section ?? 'now'];
  return baby && <Section key={baby.id} baby={baby} />;
}
