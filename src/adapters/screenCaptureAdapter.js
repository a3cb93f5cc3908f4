import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

let blockCount = 0;

// Android rejects both calls while the app has no activity, and so no window to capture.
const ignoreError = () => {};

export const screenCaptureAdapter = {
  /** Blocks screenshots and recordings until every caller has called the function that it got. */
  blockCapture() {
    blockCount += 1;
    preventScreenCaptureAsync().catch(ignoreError);
    return () => {
      blockCount -= 1;
      if (blockCount === 0) allowScreenCaptureAsync().catch(ignoreError);
    };
  },
};
