import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { screenCaptureAdapter } from '../../../src/adapters/screenCaptureAdapter.js';
import { PinPad } from '../../../src/components/PinPad.js';
import { renderScreen } from '../renderScreen.js';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(async () => {}),
  preventScreenCaptureAsync: jest.fn(async () => {}),
}));

const createPinPads = (keys) => keys.map((key) => <PinPad key={key} />);

beforeEach(() => jest.clearAllMocks());

test('blocks capture until the last PinPad unmounts', async () => {
  const { replaceElement } = await renderScreen(createPinPads(['screen', 'sheet']), {
    screenCapture: screenCaptureAdapter,
  });
  expect(preventScreenCaptureAsync).toHaveBeenCalled();
  replaceElement(createPinPads(['screen']));
  expect(allowScreenCaptureAsync).not.toHaveBeenCalled();
  replaceElement(null);
  expect(allowScreenCaptureAsync).toHaveBeenCalledTimes(1);
});

test('releases a block whose native call was rejected', () => {
  preventScreenCaptureAsync.mockRejectedValueOnce({ code: 'ERR_MISSING_ACTIVITY' });
  const releaseBlock = screenCaptureAdapter.blockCapture();
  releaseBlock();
  expect(allowScreenCaptureAsync).toHaveBeenCalledTimes(1);
});
