import { create } from 'zustand';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Replaces Cancel: it resolves the confirmation with false, then calls `onPress`. */
  alternative?: { label: string; onPress(): unknown };
}

interface ConfirmationState {
  request?: Confirmation & { resolve(isConfirmed: boolean): void };
}

export const useConfirmationState = create<ConfirmationState>(() => ({}));

export function answerConfirmation(isConfirmed: boolean): void {
  const { request } = useConfirmationState.getState();
  useConfirmationState.setState({ request: undefined });
  request?.resolve(isConfirmed);
}

/** Opens the confirmation sheet. Resolves with false if it is cancelled or replaced. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolve) => {
    useConfirmationState.setState({ request: { ...confirmation, resolve } });
  });
}
