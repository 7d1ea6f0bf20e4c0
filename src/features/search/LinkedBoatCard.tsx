import { useNavigation } from '@react-navigation/native';
import { BoatResultCard, type BoatResultCardProps } from './BoatResultCard';
import { useRequestPrefill } from './searchStore';
import { ShortlistButton } from './ShortlistButton';

/** A boat card with a shortlist button. It opens Boat Detail with the current filters as the prefill. */
export function LinkedBoatCard({ boat, actions, ...cardProps }: Omit<BoatResultCardProps, 'onPress'>) {
  const navigation = useNavigation();
  const prefill = useRequestPrefill();
  return (
    <BoatResultCard
      {...cardProps}
      boat={boat}
      onPress={() => navigation.navigate('BoatDetail', { boatId: boat.id, prefill })}
      actions={
        <>
          {actions}
          <ShortlistButton boat={boat} />
        </>
      }
    />
  );
}
