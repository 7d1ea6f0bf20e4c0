import type { User } from '@eight-bells/contract/accounts/user';
import { updateUser } from '../../store/session';
import { showNotice } from '../../ui/notice';

export function showSaved(user: User, text: string): void {
  updateUser(user);
  showNotice({ tone: 'success', text });
}
