import { omit, sortBy, uniqBy } from 'es-toolkit';
import type { ValidationResult } from '../records/validation';
import { toLocalDate, type CalendarDate } from '../time';
import type { TeethingEvent } from './schemas';
import { findTooth, PRIMARY_TEETH, type Tooth } from './teeth';

export interface Eruption {
  tooth: Tooth;
  event: TeethingEvent;
  /** 1 for the first tooth. */
  ordinal: number;
}

/** Lists one baby's erupted teeth, oldest first. A tooth with several events takes the earliest. */
export function listEruptions(events: readonly TeethingEvent[]): Eruption[] {
  return uniqBy(sortBy(events, ['start', 'id']), (event) => event.tooth)
    .flatMap((event) => {
      const tooth = findTooth(event.tooth);
      return tooth ? [{ tooth, event }] : [];
    })
    .map((eruption, index) => ({ ...eruption, ordinal: index + 1 }));
}

/** Returns the unerupted tooth, or left and right pair, with the earliest usual age. */
export function listNextTeeth(eruptions: readonly Eruption[]): Tooth[] {
  const remainingTeeth = PRIMARY_TEETH.filter(
    (tooth) => !eruptions.some((eruption) => eruption.tooth === tooth),
  );
  const earliestMonth = Math.min(...remainingTeeth.map(({ usualMonths }) => usualMonths.min));
  return remainingTeeth.filter(({ usualMonths }) => usualMonths.min === earliestMonth);
}

function hasTeethingDetails({ symptoms, note }: TeethingEvent): boolean {
  return Boolean(symptoms?.length || note?.trim());
}

/**
 * Returns new versions of the earlier events for `event`'s tooth, which would override a correction
 * of its date. A duplicate with symptoms or a note keeps those and loses only the tooth.
 */
export function supersedeEarlierEruptions(
  event: TeethingEvent,
  events: readonly TeethingEvent[],
): TeethingEvent[] {
  return events
    .filter(
      ({ id, babyId, start }) => id !== event.id && babyId === event.babyId && start < event.start,
    )
    .filter(({ tooth }) => tooth !== undefined && tooth === event.tooth)
    .map((duplicate) =>
      hasTeethingDetails(duplicate) ? omit(duplicate, ['tooth']) : { ...duplicate, deleted: true },
    );
}

/** The form's rules beyond the schema, which also accepts a bare event from the API or an import. */
export function validateTeethingEvent(
  event: TeethingEvent,
  birthDate: CalendarDate,
): ValidationResult<TeethingEvent> {
  if (toLocalDate(event.start) < birthDate) {
    const message = `start ${event.start} is before birthDate ${birthDate}`;
    return { success: false, issues: [{ path: 'start', code: 'before_birth', message }] };
  }
  if (event.tooth === undefined && !hasTeethingDetails(event)) {
    const message = 'One of tooth, symptoms and note is required';
    return { success: false, issues: [{ path: 'symptoms', code: 'details_required', message }] };
  }
  return { success: true, record: event };
}
