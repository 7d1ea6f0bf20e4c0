import { create } from 'zustand';
import { afterDismissal } from './layers';

interface Question {
  title: string;
  body?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export const useQuestion = create<{ question?: Question & { answer: (agreed: boolean) => void } }>(
  () => ({}),
);

/** Asks in a sheet. Closing the sheet, or asking something else, answers no. */
export function confirm(question: Question): Promise<boolean> {
  useQuestion.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed: boolean) => {
      useQuestion.setState({ question: undefined });
      afterDismissal(() => resolve(agreed));
    };
    useQuestion.setState({ question: { ...question, answer } });
  });
}
