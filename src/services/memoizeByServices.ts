import type { AppServices } from './appServices';

/** Returns a getter that calls `create` once per running app, so that no state outlives its `services`. */
export function memoizeByServices<Value extends object>(
  create: (services: AppServices) => Value,
): (services: AppServices) => Value {
  const values = new WeakMap<AppServices, Value>();
  return (services) => {
    const value = values.get(services) ?? create(services);
    values.set(services, value);
    return value;
  };
}
