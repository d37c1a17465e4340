import type { HabitType, PregnancyEventType } from '@moonwren/core';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Droplet from 'lucide-react-native/icons/droplet';
import Footprints from 'lucide-react-native/icons/footprints';
import GlassWater from 'lucide-react-native/icons/glass-water';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Moon from 'lucide-react-native/icons/moon';
import Pill from 'lucide-react-native/icons/pill';
import Scale from 'lucide-react-native/icons/scale';
import Timer from 'lucide-react-native/icons/timer';
import type { Accent } from '@theme/palette';

/** The types that have a tile on Today and a chart above their history. */
export type TrackerType = HabitType | 'weight' | 'blood_pressure' | 'glucose';

export const WELLNESS_STYLES: Record<PregnancyEventType, { icon: LucideIcon; accent: Accent }> = {
  water: { icon: GlassWater, accent: 'follicular' },
  sleep: { icon: Moon, accent: 'sleep' },
  activity: { icon: Activity, accent: 'feed' },
  vitamin: { icon: Pill, accent: 'diaper' },
  weight: { icon: Scale, accent: 'growth' },
  blood_pressure: { icon: HeartPulse, accent: 'menstrual' },
  glucose: { icon: Droplet, accent: 'health' },
  kick_count: { icon: Footprints, accent: 'ovulatory' },
  contraction: { icon: Timer, accent: 'pump' },
  question: { icon: MessageCircleQuestionMark, accent: 'brand' },
};
