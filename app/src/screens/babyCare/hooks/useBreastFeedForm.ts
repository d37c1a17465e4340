import {
  addMilliseconds,
  applyBreastFeedTiming,
  BREAST_SIDE_MINUTES_RANGE,
  BREAST_SIDES,
  clearReviewFlag,
  getBreastFeedTiming,
  MINUTE_MS,
  type BabyEventOf,
  type BreastFeedTiming,
  type ValidationResult,
} from '@moonwren/core';
import { clamp, sumBy } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useValidatedForm, validateDraft } from '@components/form';
import type { EventFormProps } from '@screens/entries/types';
import { useInitialEvent } from '@screens/entries/useEventForm';

type BreastFeed = BabyEventOf<'feed_breast'>;
type BreastFeedValues = BreastFeedTiming & Pick<BreastFeed, 'babyId' | 'note'>;

const MAX_SIDE_MS = BREAST_SIDE_MINUTES_RANGE.max * MINUTE_MS;

/** The end is derived and has no field, so its issues are shown at the start. */
function validateFeed(draft: Partial<BreastFeed>): ValidationResult<BreastFeed> {
  const result = validateDraft('babyEvents', draft);
  if (result.success) {
    return result;
  }
  const issues = result.issues.map((issue) =>
    issue.path === 'end' ? { ...issue, path: 'start' } : issue,
  );
  return { success: false, issues };
}

/** A form of a start and minutes per side. `preview` is the feed that it would save, if valid. */
export function useBreastFeedForm(props: EventFormProps<'feed_breast'>) {
  const feed = useInitialEvent('feed_breast', props, { side: 'right' });
  const initialTiming = getBreastFeedTiming(feed);
  const form = useValidatedForm<BreastFeedValues, BreastFeed>(
    { babyId: feed.babyId, note: feed.note, ...initialTiming },
    ({ babyId, note, ...timing }) => {
      const result = applyBreastFeedTiming(feed, { ...initialTiming, ...timing });
      return result.success
        ? validateFeed({ ...clearReviewFlag(result.record), babyId, note })
        : result;
    },
  );
  const { control, getValues, setValue, trigger } = form;
  const { isSubmitted } = form.formState;
  const [start, sideMs, side] = useWatch({ control, name: ['start', 'sideMs', 'side'] });

  // A new feed ends at the time the form opened, until the user chooses a start.
  const fixedEnd = props.event ? undefined : feed.start;
  const totalMs = sumBy(BREAST_SIDES, (name) => clamp(sideMs[name] || 0, 0, MAX_SIDE_MS));
  const derivedStartRef = useRef(feed.start);
  useEffect(() => {
    if (fixedEnd !== undefined && getValues('start') === derivedStartRef.current) {
      derivedStartRef.current = addMilliseconds(fixedEnd, -totalMs);
      setValue('start', derivedStartRef.current);
    }
  }, [fixedEnd, getValues, setValue, totalMs]);

  // One side's minutes also decide the errors of the other side and of the start.
  useEffect(() => {
    if (isSubmitted) {
      void trigger();
    }
  }, [isSubmitted, totalMs, trigger]);

  const result = applyBreastFeedTiming(feed, {
    start,
    side,
    sideMs: { left: sideMs.left ?? 0, right: sideMs.right ?? 0 },
  });
  return {
    form,
    hasBothSides: BREAST_SIDES.every((name) => sideMs[name]),
    preview: result.success ? result.record : undefined,
  };
}
