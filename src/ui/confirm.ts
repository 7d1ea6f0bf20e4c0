import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { afterDismissal } from './layers';

interface Question {
  title: string;
  body?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export const useQuestion = create<{
  question?: Question & { resolveConfirmation: (isConfirmed: boolean) => void };
}>(() => ({}));

/** Resolves the pending `confirm` call, if there is one, with false. */
export function cancelConfirmation(): void {
  useQuestion.getState().question?.resolveConfirmation(false);
}

/** Shows `question` in a sheet. Resolves with false if the sheet is closed or replaced. */
export function confirm(question: Question): Promise<boolean> {
  cancelConfirmation();
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const resolveConfirmation = (isConfirmed: boolean) => {
      useQuestion.setState({ question: undefined });
      afterDismissal(() => resolve(isConfirmed));
    };
    useQuestion.setState({ question: { ...question, resolveConfirmation } });
  });
}
