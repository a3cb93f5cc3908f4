import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { AdaptersContext } from './src/context/AdaptersContext.js';
import { UiProvider } from './src/context/UiProvider.js';
import { useClaims } from './src/hooks/useClaims.js';
import { SignedInApp } from './src/navigation/SignedInApp.js';
import { SignedOutApp } from './src/navigation/SignedOutApp.js';
import { LaunchScreen } from './src/screens/account/LaunchScreen.js';

function SessionSwitch() {
  const claims = useClaims();
  const [wasSignedIn, setWasSignedIn] = useState(false);
  if (claims && !wasSignedIn) setWasSignedIn(true);

  if (claims === undefined) return <LaunchScreen />;
  if (claims === null) return <SignedOutApp wasSignedIn={wasSignedIn} />;
  // The key gives each sign-in its own query cache and navigation state.
  return <SignedInApp key={claims.deviceId} claims={claims} />;
}

function watchForeground() {
  const subscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state !== 'background'),
  );
  return () => subscription.remove();
}

/** The entry point calls `initializeFirebase`, then renders this with its hardware `adapters`. */
export function App({ adapters }) {
  const { connectivity, deviceKey } = adapters;
  useEffect(
    () => connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [connectivity],
  );
  useEffect(() => watchForeground(), []);
  useEffect(() => deviceKey.warmUp(), [deviceKey]);

  return (
    <AdaptersContext value={adapters}>
      <UiProvider>
        <SessionSwitch />
      </UiProvider>
    </AdaptersContext>
  );
}
