import {
  addMilliseconds,
  MINUTE_MS,
  resolvePickedTime,
  toClockTime,
  toLocalDate,
  toLocalInstant,
  type Instant,
} from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Column, FieldFrame, Row } from '@components/ui';
import type { FieldFrameProps } from '@components/ui/LabeledInput';
import { useCurrentDate } from '@hooks/useNow';
import { getCurrentInstant } from '@store/clock';
import { ClockTimeButton, DateButton } from './PickerButtons';

export interface InstantOptions {
  /** The interval's start when this is its end, so that a time after midnight gets the next day. */
  notBefore?: Instant;
  /** The interval's end, or now for a running timer, when this is its start. */
  notAfter?: Instant;
  /** Minutes before now to offer as shortcuts; 0 reads "Now". */
  shortcutMinutes?: readonly number[];
}

interface InstantInputProps extends FieldFrameProps, InstantOptions {
  value: Instant | undefined;
  onChange(value: Instant): void;
}

const DEFAULT_SHORTCUT_MINUTES = [5, 15, 30];

/** A past date and time, with "minutes ago" shortcuts. */
export function InstantInput({
  value,
  onChange,
  notBefore,
  notAfter,
  shortcutMinutes = DEFAULT_SHORTCUT_MINUTES,
  ...frame
}: InstantInputProps) {
  const { t } = useTranslation('form');
  const today = useCurrentDate();
  const { label } = frame;
  const isInvalid = frame.error !== undefined;

  function handleTimeChange(clockTime: string) {
    const now = getCurrentInstant();
    onChange(
      resolvePickedTime({
        current: value ?? notBefore ?? now,
        clockTime,
        now,
        notBefore,
        notAfter,
      }),
    );
  }

  return (
    <FieldFrame {...frame}>
      <Row align="stretch">
        <Column fill>
          <DateButton
            label={t('dateOf', { label })}
            value={value && toLocalDate(value)}
            maxDate={today}
            isInvalid={isInvalid}
            onChange={(date) =>
              onChange(toLocalInstant(date, toClockTime(value ?? getCurrentInstant())))
            }
          />
        </Column>
        <Column fill>
          <ClockTimeButton
            label={t('timeOf', { label })}
            value={value && toClockTime(value)}
            isInvalid={isInvalid}
            onChange={handleTimeChange}
          />
        </Column>
      </Row>
      <ChipRow label={t('shortcutsOf', { label })}>
        {shortcutMinutes.map((count) => (
          <Chip
            key={count}
            label={count === 0 ? t('now') : t('minutesAgo', { count })}
            onPress={() => onChange(addMilliseconds(getCurrentInstant(), -count * MINUTE_MS))}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
