import type { Baby, BabyEventOf, BabyEventType, UnitSystem } from '@moonwren/core';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';

/** The timeline's filters and the log sheet's buttons. Each is also the name of an accent. */
export const EVENT_CATEGORIES = ['feed', 'sleep', 'diaper', 'growth', 'pump', 'health'] as const;
export type EventCategory = (typeof EVENT_CATEGORIES)[number];

export interface EventFormProps<Type extends BabyEventType> {
  baby: Baby;
  /** The event being edited; absent for a new one. */
  event?: BabyEventOf<Type>;
  initialValues?: Partial<BabyEventOf<Type>>;
}

/** How one type of baby event is shown and edited on every screen. */
export interface EventPresentation<Type extends BabyEventType> {
  icon: LucideIcon;
  category: EventCategory;
  /** For example "Bottle · 120 ml". */
  getTitle(event: BabyEventOf<Type>, units: UnitSystem): string;
  /** The second line, without the note and the author. */
  getSummary(event: BabyEventOf<Type>, units: UnitSystem): string | undefined;
  Form: ComponentType<EventFormProps<Type>>;
}

export type EventPresentations<Types extends BabyEventType> = {
  [Type in Types]: EventPresentation<Type>;
};
