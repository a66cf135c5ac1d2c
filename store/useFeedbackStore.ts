import { create } from "zustand";

export interface Toast {
  action?: { label: string; onPress: () => void };
  message: string;
}

export interface Confirmation {
  body: string;
  cancelLabel?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  title: string;
}

interface FeedbackState {
  confirmation: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null;
  toast: (Toast & { id: number }) | null;
}

export const useFeedbackStore = create<FeedbackState>(() => ({ confirmation: null, toast: null }));

export function showToast(message: string, action?: Toast["action"]): void {
  useFeedbackStore.setState(({ toast }) => ({
    toast: { action, id: (toast?.id ?? 0) + 1, message },
  }));
}

export function dismissToast(): void {
  useFeedbackStore.setState({ toast: null });
}

export function answerConfirmation(isConfirmed: boolean): void {
  useFeedbackStore.getState().confirmation?.resolve(isConfirmed);
  useFeedbackStore.setState({ confirmation: null });
}

/** Shows a dialog and resolves to the user's answer. A dialog that is still open is cancelled. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolve) => {
    useFeedbackStore.setState({ confirmation: { ...confirmation, resolve } });
  });
}
