import { BoatOverview } from '../../features/boats/BoatOverview';
import type { ScreenProps } from '../../lib/screenParams';

export function OwnBoatScreen({ navigation, route }: ScreenProps<'OwnBoat'>) {
  return <BoatOverview boatId={route.params.boatId} onDeleted={() => navigation.goBack()} />;
}
