import { useNavigation } from '@react-navigation/native';
import { useLeaveGuard } from '../../ui/useLeaveGuard';

/** Guards what was typed on a screen, and gives the way back for once it is saved. */
export function useLeaveWhenSaved(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const allowLeaving = useLeaveGuard(isDirty);
  return () => {
    allowLeaving();
    navigation.goBack();
  };
}
