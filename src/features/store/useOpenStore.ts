import { useNavigation } from '@react-navigation/native';

/** Returns a handler that pops the stack and selects the Store tab. */
export function useOpenStore(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Tabs', { screen: 'Store' }, { pop: true });
}
