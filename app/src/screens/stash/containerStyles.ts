import type { Freshness, MilkLocation } from '@moonwren/core';
import type { LucideIcon } from 'lucide-react-native';
import Backpack from 'lucide-react-native/icons/backpack';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import type { Accent } from '@theme/palette';

export const LOCATION_ICONS: Record<MilkLocation, LucideIcon> = {
  fridge: Refrigerator,
  freezer: Snowflake,
  cooler: Backpack,
  room: Sun,
};

export const FRESHNESS_ACCENTS: Record<Freshness, Accent> = {
  fresh: 'pump',
  expiring: 'warning',
  expired: 'danger',
};
