const TOKEN_KEY = 'console.token';
const EMAIL_KEY = 'console.email';

export const getToken = () => localStorage.getItem(TOKEN_KEY);

export const getOperatorEmail = () => localStorage.getItem(EMAIL_KEY) ?? '';

export function saveSession({ token, email }: { token: string; email: string }): void {
  localStorage.setItem(TOKEN_KEY, token);
  localStorage.setItem(EMAIL_KEY, email);
}

export function clearSession(): void {
  localStorage.removeItem(TOKEN_KEY);
  localStorage.removeItem(EMAIL_KEY);
}
