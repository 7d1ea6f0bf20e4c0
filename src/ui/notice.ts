import { create } from 'zustand';
import { describeFailure } from '../services/failure';
import type { Tone } from '../theme/palettes';
import type { Action } from './ActionButton';

interface Notice {
  tone: Tone;
  text: string;
  action?: Action;
}

export const useNotice = create<{ notice?: Notice }>(() => ({}));

/** Shows the app's one banner, in place of any before it. */
export function showNotice(notice: Notice): void {
  useNotice.setState({ notice });
}

export function showFailureNotice(error: unknown): void {
  showNotice({ tone: 'danger', text: describeFailure(error) });
}

export function dismissNotice(): void {
  useNotice.setState({ notice: undefined });
}
