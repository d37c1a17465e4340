import { create } from 'zustand';

export interface ToastAction {
  label: string;
  onPress(): unknown;
}

export interface ToastMessage {
  message: string;
  isError?: boolean;
  actions?: readonly ToastAction[];
}

interface ToastStore {
  toast?: ToastMessage;
  /** Heights of the stacked bottom bars that a toast must not cover, by component id. */
  barHeights: Readonly<Record<string, number>>;
  /** Ids of the open sheets, innermost last. Only the innermost one displays the toast. */
  sheetIds: readonly string[];
}

export const useToastState = create<ToastStore>(() => ({ barHeights: {}, sheetIds: [] }));

export function displayToast(toast: ToastMessage): void {
  useToastState.setState({ toast });
}

export function clearToast(): void {
  useToastState.setState({ toast: undefined });
}
