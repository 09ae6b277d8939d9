import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 760;

/** True when the full-size keypad would not fit under its title. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
