import { describeFailure } from '../../services/failure';
import { showNotice } from '../../ui/notice';

export function showFailure(error: unknown): void {
  showNotice({ tone: 'danger', text: describeFailure(error) });
}
