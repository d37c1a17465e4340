import '@testing-library/react-native/dont-cleanup-after-each';
import { getCollection, MODES, toLocalDate } from '@moonwren/core';
import { cleanupAsync, screen } from '@testing-library/react-native';
import { appRoutes } from '@navigation/appRoutes';
import { rootNavigation } from '@navigation/rootNavigation';
import { HEALTH_SECTIONS } from '@screens/health/sections';
import { WELLNESS_STYLES } from '@screens/wellness/presentations';
import { createMemoryPlatform } from '../../../dev/standIns/memoryPlatform';
import { listNativeViolations } from './support/nativeRules';
import {
  createSignedInPlatform,
  openRoute,
  openTab,
  renderApp,
  runAndSettle,
} from './support/renderApp';
import { baby, findSampleRecord, NOW, pregnancy, SAMPLE_ACCOUNTS } from './support/sampleAccounts';

const babyId = baby.id;
const pregnancyId = pregnancy.id;
const date = toLocalDate(NOW);
const containerId = findSampleRecord('milkContainers').id;
const photo = findSampleRecord('babyEvents', 'photo');
const runningSleep = { ...findSampleRecord('babyEvents', 'sleep'), end: undefined };

/** The expected text, by tab. */
const TABS = {
  baby: {
    Today: 'Last diaper',
    Calendar: 'Temperature · 37.3 °C',
    Insights: 'Daily rhythm',
    More: 'Ada’s profile',
  },
  pregnant: {
    Today: 'Third trimester · 28w 3d',
    Calendar: 'Week 41 · 40w 0d',
    Insights: 'Symptoms by week',
    More: 'ada@moonwren.test',
  },
  cycle: {
    Today: '3-day forecast',
    Calendar: /^Next period in \d+ days/,
    Insights: /^Your last 6 cycles varied/,
    More: 'ada@moonwren.test',
  },
};

const BABY_FORMS = {
  feed_breast: 'Left side',
  feed_bottle: 'Formula',
  sleep: / in all$/,
  diaper: 'What was in it?',
  growth: 'Head circumference',
  pump: 'One total',
  medication: 'Dose',
  temperature: 'Armpit',
  teething: 'Choose a tooth',
  photo: 'Take photo',
};

const HEALTH_TEXTS = {
  now: '2 doses in 24 h',
  medicines: 'Add a schedule',
  teeth: 'Drooling, Chewing',
  photos: 'Jul 8',
};

const WELLNESS_FORMS = {
  water: 'Glasses',
  sleep: 'Time asleep',
  activity: 'Yoga',
  vitamin: 'Vitamin',
  weight: 'kg',
  blood_pressure: 'Systolic (top)',
  glucose: 'Fasting',
  kick_count: 'Movements',
  contraction: 'sec',
  question: 'Answered',
};

const WELLNESS_TRACKERS = {
  water: '1 glass',
  sleep: 'Average logged day',
  activity: /^Walk · \d+ min/,
  vitamin: 'Taken',
  weight: '63 kg · 167 cm',
  blood_pressure: /^\d+\/\d+$/,
  glucose: 'Nothing logged yet',
};

/** Returns one row for each value of the route's `paramName`. */
function buildRows(name, params, paramName, expectedTexts) {
  return Object.entries(expectedTexts).map(([value, text]) => [
    name,
    text,
    { ...params, [paramName]: value },
  ]);
}

const editRows = Object.entries({ ...BABY_FORMS, photo: 'Caption' }).map(([type, text]) => [
  'Entry',
  text,
  { eventId: findSampleRecord('babyEvents', type).id },
]);

/** Each row is a route's name, its expected text and its params. */
const ROUTES = {
  baby: [
    ...buildRows('Entry', { babyId }, 'type', BABY_FORMS),
    ...editRows,
    ...buildRows('Feed', { babyId }, 'method', { breast: 'Feed Ada', bottle: 'From the stash' }),
    ...buildRows('Health', {}, 'section', HEALTH_TEXTS),
    ...buildRows('MilkEvent', { containerId }, 'type', { draw: 'Discarded', move: 'Moved to' }),
    ['About', 'Sources and credits'],
    ['AcceptInvite', 'Invite code'],
    ['BabyProfile', 'Birth date', { babyId }],
    ['BabySetup', 'Start tracking'],
    ['Camera', 'Capture', { babyId }],
    ['Caregivers', 'No caregivers yet', { babyId }],
    ['AccountDeletion', /^This deletes the account for ada@/],
    ['Export', 'Export CSV'],
    ['Growth', 'WHO Child Growth Standards, girls'],
    ['IllnessSummary', /^Highest: 38.6 °C/],
    ['Import', 'For Ada'],
    ['MedicationSchedule', 'How often', { babyId }],
    ['MilkContainer', 'Use for a bottle', { containerId }],
    ['MilkContainerForm', 'Amount first stored', { babyId, containerId }],
    ['Paywall', '$39.99 a year'],
    ['PhotoComparison', / apart$/, { babyId, eventId: photo.id }],
    ['PhotoViewer', photo.note, { babyId, eventId: photo.id }],
    ['Pumping', /ml · use first$/],
    ['PumpingPreferences', 'Remind me to pump'],
    ['PumpingTrends', 'Daily volume', { babyId }],
    ['PumpTimer', 'Start pumping', { babyId }],
    ['Settings', 'Night mode'],
    ['Sleep', 'Ada’s sleep', { babyId }],
    ['Sync', 'Sync now'],
    ['TimerEnd', 'When did it end?', { timer: runningSleep }],
  ],
  pregnant: [
    ...buildRows('WellnessEntry', { pregnancyId }, 'type', WELLNESS_FORMS),
    ...buildRows('WellnessTracker', { pregnancyId }, 'type', WELLNESS_TRACKERS),
    ['AppointmentSummary', /whooping cough vaccine/, { pregnancyId }],
    ['Birth', /^Born at 28w 3d/],
    ['BloodPressure', WELLNESS_TRACKERS.blood_pressure, { pregnancyId }],
    ['ContractionTimer', /min apart$/, { pregnancyId }],
    ['DayLog', 'Heartburn', { date }],
    ['KickCounter', /^10 movements in/, { pregnancyId }],
    ['PastPregnancies', /^The logs of a pregnancy/],
    ['PregnancyDetails', 'Week 29 · 28w 3d'],
    ['PregnancyEnding', 'Take all the time you need'],
    ['PregnancyInsights', 'Symptoms by week', { pregnancyId }],
    ['PregnancyWeek', 'About the size of an eggplant'],
    ['SymptomHistory', /^Mood \d\/5/, { pregnancyId }],
    ['WarningSigns', 'Call emergency services'],
    ['WeightBaseline', 'Weight before pregnancy', { pregnancyId }],
    ['Wellness', 'Track blood glucose', { pregnancyId }],
  ],
  cycle: [
    ['Chat', 'Ask a clinician.', { threadId: findSampleRecord('chatThreads').id }],
    ['ChatThreads', 'Why so tired?'],
    ['CycleLengths', 'Typical period length'],
    ['CycleSetup', 'Typical cycle length'],
    ['DayLog', 'Spotting', { date }],
    ['Period', 'First day', { periodId: findSampleRecord('periods').id }],
    ['Periods', /Current cycle$/],
    ['NewPregnancy', 'Count from'],
  ],
};

function expectScreen(expectedText) {
  expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
  expect(listNativeViolations()).toEqual([]);
}

function defineRouteTests(rows) {
  describe('route', () => {
    afterEach(() => runAndSettle(rootNavigation.goBack));

    test.each(rows.map(([name, expectedText, params]) => ({ name, expectedText, params })))(
      '$name shows $expectedText',
      async ({ name, expectedText, params }) => {
        await openRoute(name, params);
        expect(rootNavigation.getCurrentRoute().name).toBe(name);
        expectScreen(expectedText);
      },
    );
  });
}

test('every route, mode, event type and Health section has a row', () => {
  const routeNames = Object.values(ROUTES).flatMap((rows) => rows.map(([name]) => name));
  const eventTypes = getCollection('babyEvents').schema.options.map(
    ({ shape }) => shape.type.value,
  );
  expect(new Set(['Home', ...routeNames])).toEqual(new Set(Object.keys(appRoutes)));
  expect(new Set(Object.keys(TABS))).toEqual(new Set(MODES));
  expect(new Set(Object.keys(BABY_FORMS))).toEqual(new Set(eventTypes));
  expect(Object.keys(WELLNESS_FORMS)).toEqual(Object.keys(WELLNESS_STYLES));
  expect(Object.keys(HEALTH_TEXTS)).toEqual(HEALTH_SECTIONS);
});

describe('signed out', () => {
  beforeAll(() => renderApp(createMemoryPlatform()));
  afterAll(cleanupAsync);

  test('the app opens on Welcome', () => expectScreen('Get started'));

  defineRouteTests([
    ['SignInEmail', 'Send code'],
    ['SignInCode', /^We sent a code to ada@/, { email: 'ada@moonwren.test' }],
  ]);
});

describe('without a mode', () => {
  beforeAll(async () => renderApp(await createSignedInPlatform({})));
  afterAll(cleanupAsync);

  test('the app opens on onboarding', () => expectScreen('What are you tracking?'));
});

describe.each(MODES)('in %s mode', (mode) => {
  beforeAll(async () => renderApp(await createSignedInPlatform(SAMPLE_ACCOUNTS[mode])));
  afterAll(cleanupAsync);

  defineRouteTests(ROUTES[mode]);

  // Last, because a visited tab stays mounted and slows every later query.
  test.each(Object.entries(TABS[mode]))('tab %s shows %s', async (name, expectedText) => {
    await openTab(name);
    expectScreen(expectedText);
  });
});
