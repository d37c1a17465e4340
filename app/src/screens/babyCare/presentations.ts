import Droplets from 'lucide-react-native/icons/droplets';
import Milk from 'lucide-react-native/icons/milk';
import Moon from 'lucide-react-native/icons/moon';
import type { EventPresentations } from '@screens/entries/types';
import {
  getBottleSummary,
  getBottleTitle,
  getBreastFeedSummary,
  getBreastFeedTitle,
  getDiaperSummary,
  getDiaperTitle,
  getSleepSummary,
  getSleepTitle,
} from './describeEvents';
import { BottleForm } from './forms/BottleForm';
import { BreastFeedForm } from './forms/BreastFeedForm';
import { DiaperForm } from './forms/DiaperForm';
import { SleepForm } from './forms/SleepForm';

export const babyCarePresentations: EventPresentations<
  'feed_breast' | 'feed_bottle' | 'sleep' | 'diaper'
> = {
  feed_breast: {
    icon: Milk,
    category: 'feed',
    getTitle: getBreastFeedTitle,
    getSummary: getBreastFeedSummary,
    Form: BreastFeedForm,
  },
  feed_bottle: {
    icon: Milk,
    category: 'feed',
    getTitle: getBottleTitle,
    getSummary: getBottleSummary,
    Form: BottleForm,
  },
  sleep: {
    icon: Moon,
    category: 'sleep',
    getTitle: getSleepTitle,
    getSummary: getSleepSummary,
    Form: SleepForm,
  },
  diaper: {
    icon: Droplets,
    category: 'diaper',
    getTitle: getDiaperTitle,
    getSummary: getDiaperSummary,
    Form: DiaperForm,
  },
};
