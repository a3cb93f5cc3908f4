import { act, renderHook, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, StyleSheet, Text, TextInput } from 'react-native';
import { Screen } from '../../src/components/Screen.js';
import { Sheet } from '../../src/components/Sheet.js';
import { useFocusedInputScroll } from '../../src/hooks/useFocusedInputScroll.js';
import { INSETS, renderScreen } from './renderScreen.js';

const KEYBOARD_HEIGHT = 300;
const FOOTER = <Text>Confirm</Text>;
const FRAME_CASES = [
  ['screen', <Screen key="screen" title="Deposit" footer={FOOTER} />],
  ['sheet', <Sheet key="sheet" isVisible title="Code" footer={FOOTER} />],
];

function openKeyboard() {
  const height = KEYBOARD_HEIGHT - (Platform.OS === 'android' ? INSETS.bottom : 0);
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height } }));
}

function closeKeyboard() {
  act(() => DeviceEventEmitter.emit('keyboardDidHide', { endCoordinates: { height: 0 } }));
}

/** Returns the distance from the footer to the bottom of the window. */
function getFooterOffset() {
  let offset = 0;
  for (let view = screen.getByText('Confirm'); view; view = view.parent) {
    if (view.type === 'View') offset += StyleSheet.flatten(view.props.style)?.paddingBottom ?? 0;
  }
  return offset;
}

afterEach(closeKeyboard);

test.each(FRAME_CASES)("a %s's footer follows the keyboard", async (_name, frame) => {
  await renderScreen(frame);
  openKeyboard();
  expect(getFooterOffset()).toBeGreaterThan(KEYBOARD_HEIGHT);
  closeKeyboard();
  expect(getFooterOffset()).toBe(INSETS.bottom);
});

test.each(FRAME_CASES)('a new %s clears a keyboard that is open already', async (_name, frame) => {
  openKeyboard();
  await renderScreen(frame);
  expect(getFooterOffset()).toBeGreaterThan(KEYBOARD_HEIGHT);
});

test.each([
  { inputBottom: 500, isInside: true, expectedCalls: [[{ y: 152 }]] },
  { inputBottom: 200, isInside: true, expectedCalls: [] },
  { inputBottom: 500, isInside: false, expectedCalls: [] },
])(
  'only a hidden input of its own scrolls a form: %j',
  ({ inputBottom, isInside, expectedCalls }) => {
    jest
      .spyOn(TextInput.State, 'currentlyFocusedInput')
      .mockReturnValueOnce({ getBoundingClientRect: () => ({ bottom: inputBottom }) });
    const scrollTo = jest.fn();
    const scrollRef = renderHook(useFocusedInputScroll).result.current;
    scrollRef.current = {
      contains: () => isInside,
      getBoundingClientRect: () => ({ bottom: 400 }),
      scrollTop: 20,
      scrollTo,
    };
    openKeyboard();
    expect(scrollTo.mock.calls).toEqual(expectedCalls);
  },
);
