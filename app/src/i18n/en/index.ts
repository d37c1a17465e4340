import aiStrings from './ai';
import authStrings from './auth';
import babiesStrings from './babies';
import babyCareStrings from './babyCare';
import babyInsightsStrings from './babyInsights';
import commonStrings from './common';
import cycleStrings from './cycle';
import dayLogStrings from './dayLog';
import deviceStrings from './device';
import entriesStrings from './entries';
import exportStrings from './export';
import formStrings from './form';
import formatStrings from './format';
import growthStrings from './growth';
import healthStrings from './health';
import importStrings from './import';
import medicationsStrings from './medications';
import moreStrings from './more';
import onboardingStrings from './onboarding';
import photosStrings from './photos';
import pregnancyStrings from './pregnancy';
import premiumStrings from './premium';
import pumpingStrings from './pumping';
import settingsStrings from './settings';
import sharingStrings from './sharing';
import stashStrings from './stash';
import symptomsStrings from './symptoms';
import teethingStrings from './teething';
import temperatureStrings from './temperature';
import timelineStrings from './timeline';
import timersStrings from './timers';
import wellnessStrings from './wellness';

/** One i18next namespace per area. */
export const englishStrings = {
  ai: aiStrings,
  auth: authStrings,
  babies: babiesStrings,
  babyCare: babyCareStrings,
  babyInsights: babyInsightsStrings,
  common: commonStrings,
  cycle: cycleStrings,
  dayLog: dayLogStrings,
  device: deviceStrings,
  entries: entriesStrings,
  export: exportStrings,
  form: formStrings,
  format: formatStrings,
  growth: growthStrings,
  health: healthStrings,
  import: importStrings,
  medications: medicationsStrings,
  more: moreStrings,
  onboarding: onboardingStrings,
  photos: photosStrings,
  pregnancy: pregnancyStrings,
  premium: premiumStrings,
  pumping: pumpingStrings,
  settings: settingsStrings,
  sharing: sharingStrings,
  stash: stashStrings,
  symptoms: symptomsStrings,
  teething: teethingStrings,
  temperature: temperatureStrings,
  timeline: timelineStrings,
  timers: timersStrings,
  wellness: wellnessStrings,
};
