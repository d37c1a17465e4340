import { SCORE_RANGE, type ScoreName } from '@moonwren/core';
import { range } from 'es-toolkit';
import { i18n } from '@i18n/i18n';
import type { Accent } from '@theme/palette';

export const SCORES = range(SCORE_RANGE.min, SCORE_RANGE.max + 1);

export const SCORE_ACCENTS: Record<ScoreName, Accent> = {
  mood: 'ovulatory',
  energy: 'feed',
  productivity: 'diaper',
};

/** The word for `score`, which is rounded if it is an average. */
export function getScoreLabel(name: ScoreName, score: number): string {
  const levels = i18n.t(`dayLog:score.${name}.levels`, { returnObjects: true });
  return levels[Math.round(score) - SCORE_RANGE.min] ?? String(score);
}
