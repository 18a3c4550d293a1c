import { create } from 'zustand';
import type { IconName } from './icon';

export interface Question {
  icon: IconName;
  title: string;
  detail: string;
  confirmLabel: string;
  cancelLabel?: string;
}

export const useOpenQuestion = create<{ question?: Question & { answer: (isConfirmed: boolean) => void } }>(() => ({}));

export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const answer = (isConfirmed: boolean) => {
      useOpenQuestion.setState({ question: undefined });
      resolve(isConfirmed);
    };
    useOpenQuestion.setState({ question: { ...question, answer } });
  });
}
