import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm(value: Date): void;
  onDismiss(): void;
}

/** A modal picker that is open while it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
