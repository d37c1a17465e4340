import { scaleLinear } from 'd3-scale';

const AGE_DAYS = [0, 42, 91, 183, 365, 730];

function interpolateByAge(values: number[]) {
  return scaleLinear(AGE_DAYS, values).clamp(true);
}

const getAwakeMinutes = interpolateByAge([50, 65, 90, 140, 210, 330]);
const getNapMinutes = interpolateByAge([85, 75, 62, 65, 75, 100]);
const getNightSleepMinutes = interpolateByAge([125, 160, 215, 290, 480, 660]);
const getBreastFeedMinutes = interpolateByAge([28, 22, 17, 13, 10, 8]);
const getBottleMl = interpolateByAge([45, 100, 130, 180, 200, 180]);
const getSoiledProbability = interpolateByAge([0.5, 0.4, 0.3, 0.25, 0.25, 0.25]);

/** Plausible typical values for sample data. They are not clinical guidance. */
export function getRoutine(ageDays: number) {
  return {
    awakeMinutes: getAwakeMinutes(ageDays),
    napMinutes: getNapMinutes(ageDays),
    /** One unbroken stretch. */
    nightSleepMinutes: getNightSleepMinutes(ageDays),
    breastFeedMinutes: getBreastFeedMinutes(ageDays),
    bottleMl: getBottleMl(ageDays),
    soiledProbability: getSoiledProbability(ageDays),
  };
}

export type Routine = ReturnType<typeof getRoutine>;
