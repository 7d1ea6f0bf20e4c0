type Warning = () => string | null;

const warnings = new Set<Warning>();

/** `warning` gives a sentence while signing out would lose something. Returns the way to withdraw it. */
export function addSignOutWarning(warning: Warning): () => void {
  warnings.add(warning);
  return () => void warnings.delete(warning);
}

export const signOutWarnings = (): string[] => [...warnings].flatMap((warning) => warning() ?? []);
