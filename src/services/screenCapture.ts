import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

export interface ScreenCapture {
  /** Blocks screenshots and recordings until every `key` passed here is passed to `allow`. */
  prevent(key: string): Promise<void>;
  allow(key: string): Promise<void>;
}

export const expoScreenCapture: ScreenCapture = {
  prevent: (key) => preventScreenCaptureAsync(key),
  allow: (key) => allowScreenCaptureAsync(key),
};
