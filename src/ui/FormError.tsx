import { describeFailure } from '../services/failure';
import { textGrowth } from '../theme/tokens';
import { StatusPanel } from './StatusPanel';

/** Why a save failed. Shows nothing while `error` is empty. */
export function FormError({ error }: { error: unknown }) {
  const reason = error ? describeFailure(error) : undefined;
  return reason ? (
    <StatusPanel role="alert" tone="danger" body={reason} maxFontSizeMultiplier={textGrowth.large} />
  ) : null;
}
