import { create } from 'zustand';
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

export function dismissNotice(): void {
  useNotice.setState({ notice: undefined });
}
