import { STATE_NAMES } from '@eight-bells/contract/core/states';

function normalizeName(text: string): string {
  return text.toUpperCase().replace(/[^A-Z]/g, '');
}

/** The states whose name contains `query`, preceded by the state whose code it is. */
export function searchStates(query: string): { code: string; name: string }[] {
  const term = normalizeName(query);
  const states = Object.entries(STATE_NAMES).map(([code, name]) => ({ code, name }));
  return [
    ...states.filter(({ code }) => code === term),
    ...states.filter(({ code, name }) => term !== '' && code !== term && normalizeName(name).includes(term)),
  ];
}
