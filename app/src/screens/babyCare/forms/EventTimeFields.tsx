import type { Instant } from '@moonwren/core';
import { useWatch, type Control, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { InstantField } from '@components/form';

interface Interval {
  start: Instant;
  end?: Instant;
}

const END_SHORTCUT_MINUTES = [0, 5, 15];

/** The time of an event or, if it has an `end`, its start and end. */
export function EventTimeFields<Values extends Interval, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const { t } = useTranslation('entries');
  const { start, end } = useWatch({ control }) as Interval;
  return (
    <>
      <InstantField
        control={control}
        name={'start' as FieldPath<Values>}
        label={t(end === undefined ? 'time' : 'start')}
        notAfter={end}
      />
      {end !== undefined && (
        <InstantField
          control={control}
          name={'end' as FieldPath<Values>}
          label={t('end')}
          notBefore={start}
          shortcutMinutes={END_SHORTCUT_MINUTES}
        />
      )}
    </>
  );
}
