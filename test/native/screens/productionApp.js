import './mockHardware.js';
import { readFileSync } from 'node:fs';
import { createNavigationContainerRef } from '@react-navigation/native';
import { render, screen, waitFor } from '@testing-library/react-native/pure';
import { registerRootComponent } from 'expo';
import { connectToEmulators } from '../../../dev/app/connectToEmulators.js';
import { signInWithToken } from '../../../src/services/authService.js';
import { getFirebase } from '../../../src/services/firebase.js';
import '../../../index.js';

const LOAD_TIMEOUT_MS = 60_000;
const QUIET_PERIOD_MS = 150;

const mockNavigation = createNavigationContainerRef();

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@react-navigation/native', () => {
  const actual = jest.requireActual('@react-navigation/native');
  const NavigationContainer = (props) => (
    <actual.NavigationContainer {...props} ref={mockNavigation} />
  );
  return { ...actual, NavigationContainer };
});
// Listeners need XMLHttpRequest. Each watched query also reads once over fetch.
jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  onSnapshot: () => () => {},
}));

export const fixture = JSON.parse(readFileSync(process.env.SCREEN_FIXTURE_PATH, 'utf8'));
export const navigation = mockNavigation;

const network = { pendingCount: 0, lastResponseAtMs: 0 };
const sendRequest = globalThis.fetch;
globalThis.fetch = (...args) => {
  network.pendingCount += 1;
  return sendRequest(...args).finally(() => {
    network.pendingCount -= 1;
    network.lastResponseAtMs = Date.now();
  });
};

// Responses arrive on their own schedule, outside any act() scope.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

// Loading the app blocks the event loop. This lets fetch drop the connections that closed meanwhile.
beforeAll(() => new Promise((resolve) => setTimeout(resolve, QUIET_PERIOD_MS)));

connectToEmulators(getFirebase(), fixture.settings);
const [[Root]] = registerRootComponent.mock.calls;

export function waitUntilLoaded() {
  const startMs = Date.now();
  const checkLoaded = () => {
    expect(network.pendingCount).toBe(0);
    expect(Date.now() - Math.max(startMs, network.lastResponseAtMs)).toBeGreaterThan(
      QUIET_PERIOD_MS,
    );
    expect(navigation.isReady()).toBe(true);
    expect(screen.queryAllByLabelText('Loading').length).toBe(0);
  };
  return waitFor(checkLoaded, { timeout: LOAD_TIMEOUT_MS });
}

/** Renders the component that the production entry registers, signed in as `role`. */
export async function launchApp(role) {
  await signInWithToken(fixture.tokenByRole[role]);
  render(<Root />);
  await waitUntilLoaded();
}
