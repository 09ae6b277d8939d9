import { useEffect, useState } from 'react';

import { useServices } from '../services/ServicesContext';

const SEARCH_DELAY_MS = 250;

export function useDebouncedValue<Value>(value: Value, delayMs = SEARCH_DELAY_MS): Value {
  const { clock } = useServices();
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => clock.schedule(() => setDebouncedValue(value), delayMs), [clock, value, delayMs]);
  return debouncedValue;
}
