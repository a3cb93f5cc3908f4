import { act } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { screenCaptureAdapter } from '../../src/adapters/screenCaptureAdapter.js';
import { Banner } from '../../src/components/Banner.js';
import { OutcomeHeader } from '../../src/components/OutcomeHeader.js';
import { PinPad } from '../../src/components/PinPad.js';
import { Sheet } from '../../src/components/Sheet.js';
import { TextField } from '../../src/components/TextField.js';
import { CheckInResultView } from '../../src/screens/identification/CheckInResultView.js';
import { renderScreen } from './renderScreen.js';

const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
const listAnnouncements = () => announce.mock.calls.flat();

beforeEach(() => announce.mockClear());

test.each([
  ['Enter a name', TextField, { label: 'Name', error: 'Enter a name' }],
  ['Money arrived', Banner, { tone: 'success', message: 'Money arrived' }],
  ['Paid', OutcomeHeader, { status: 'succeeded', title: 'Paid' }],
  ['Enter your PIN', Sheet, { isVisible: true, title: 'Enter your PIN' }],
])('the screen reader says "%s"', async (expectedText, Component, props) => {
  await renderScreen(<Component {...props} />);
  expect(listAnnouncements()).toEqual([expectedText]);
});

test('a refused check-in is announced with the name and the reason', async () => {
  const answer = { state: 'refused', refusal: { code: 'cardBlocked', fullName: 'Lê An' } };
  await renderScreen(<CheckInResultView answer={answer} />);
  expect(listAnnouncements()).toEqual([expect.stringMatching(/^Refused\. Lê An\. .*blocked/)]);
});

test('the same PIN error is announced after each attempt', async () => {
  const { replaceElement } = await renderScreen(<PinPad error="Wrong PIN" />, {
    screenCapture: screenCaptureAdapter,
  });
  replaceElement(<PinPad error="Wrong PIN" isBusy />);
  replaceElement(<PinPad error="Wrong PIN" />);
  expect(listAnnouncements()).toEqual(['Wrong PIN', 'Wrong PIN']);
});

test('a note, and an error on a screen underneath, are not announced', async () => {
  const { navigation, replaceElement } = await renderScreen(<Banner message="No fee" />);
  act(() => navigation.navigate('Other'));
  replaceElement(<Banner tone="error" message="No connection" />);
  expect(listAnnouncements()).toEqual([]);
});
