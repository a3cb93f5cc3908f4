// First, so that its mocks are registered before any screen loads.
import { fixture, launchApp, navigation, waitUntilLoaded } from './productionApp.js';
import { cleanup, fireEvent, screen } from '@testing-library/react-native/pure';
import { DeviceEventEmitter, Platform } from 'react-native';
import card from '../../../src/i18n/en/card.json';
import common from '../../../src/i18n/en/common.json';
import { stackRoutes, tabRoutes } from '../../../src/navigation/routes.js';
import { accountRoutes } from '../../../src/screens/account/routes.js';

const FAILURE_TEXTS = [
  common.crash.title,
  common.states.errorTitle,
  common.states.offlineTitle,
  common.errors.notFound,
  common.errors.permissionDenied,
];

// Reader mode is left only with the administrator's own proof.
const ROUTES_THAT_BLOCK_BACK = ['CardReader'];

const signedInCases = [...tabRoutes, ...stackRoutes].map(({ name }) => {
  const { paramsByRole } = fixture;
  const role = Object.keys(paramsByRole).find((key) => name in paramsByRole[key]) ?? 'payer';
  return { name, role, params: paramsByRole[role][name] };
});

const signedOutCases = accountRoutes.map(({ name }) => ({
  name,
  role: 'verifiedPhone',
  params: fixture.signInParams,
}));

const consoleError = jest.spyOn(console, 'error');

afterEach(() => {
  cleanup();
  consoleError.mockClear();
});

test.each([...signedInCases, ...signedOutCases])(
  '$name renders its data for a $role token, and obeys the back button',
  async ({ name, role, params }) => {
    await launchApp(role);
    const firstRouteName = navigation.getCurrentRoute().name;
    navigation.navigate(name, params);
    await waitUntilLoaded();

    expect(navigation.getCurrentRoute().name).toBe(name);
    expect(screen.queryAllByRole('heading').length).toBeGreaterThan(0);
    expect(FAILURE_TEXTS.filter((text) => screen.queryAllByText(text).length > 0)).toEqual([]);

    if (Platform.OS === 'android') {
      DeviceEventEmitter.emit('hardwareBackPress');
      await waitUntilLoaded();
      const expectedName = ROUTES_THAT_BLOCK_BACK.includes(name) ? name : firstRouteName;
      expect(navigation.getCurrentRoute().name).toBe(expectedName);
    }
    expect(consoleError).not.toHaveBeenCalled();
  },
);

if (Platform.OS === 'android') {
  test("the back button closes the reader's scanner, and asks for no PIN", async () => {
    const { name, role, params } = signedInCases.find((route) => route.name === 'CardReader');
    await launchApp(role);
    navigation.navigate(name, params);
    await waitUntilLoaded();
    fireEvent.press(screen.getByRole('button', { name: card.reader.scanCode }));
    await waitUntilLoaded();
    expect(screen.queryByText(card.reader.scanHint)).not.toBeNull();

    DeviceEventEmitter.emit('hardwareBackPress');
    await waitUntilLoaded();
    expect(screen.queryByRole('button', { name: card.reader.scanCode })).not.toBeNull();
  });
}
