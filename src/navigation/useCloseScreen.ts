import { useNavigation } from 'expo-router';

import { goBack } from '../components/Screen';

/** Returns a function that goes back only while this screen is focused: a slow write can end after the user has left. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) goBack();
  };
}
