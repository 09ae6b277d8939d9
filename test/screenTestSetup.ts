import { configure } from '@testing-library/react-native';
import { format } from 'node:util';

configure({ asyncUtilTimeout: 15_000 });

let consoleErrors: string[] = [];

beforeEach(() => {
  // Responses from the stand-in arrive outside act(), as they do on a phone.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  consoleErrors = [];
  jest.spyOn(console, 'error').mockImplementation((...parameters) => {
    const message = format(...parameters);
    if (!/not wrapped in act|not configured to support act/.test(message)) consoleErrors.push(message);
  });
});

afterEach(() => expect(consoleErrors).toEqual([]));
