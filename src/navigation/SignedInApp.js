import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';
import { RequestPrompts } from '../components/RequestPrompts.js';
import { RequestPromptProvider } from '../context/RequestPromptContext.js';
import { SessionProvider } from '../context/SessionProvider.js';
import { LaunchScreen } from '../screens/account/LaunchScreen.js';
import { ReaderModeListener } from '../screens/card/ReaderModeListener.js';
import { MerchantListeners } from '../screens/merchant/MerchantListeners.js';
import { RecoveryListener } from '../screens/payment/RecoveryListener.js';
import { OfflineStatementListener } from '../screens/statement/OfflineStatementListener.js';
import { createPersistOptions, createQueryClient } from '../services/queryCache.js';
import { NavigationRoot } from './NavigationRoot.js';
import { RouteStack } from './RouteStack.js';
import { TabNavigator } from './TabNavigator.js';
import { stackRoutes } from './routes.js';

const ROUTES = [{ name: 'Tabs', component: TabNavigator }, ...stackRoutes];

export function SignedInApp({ claims }) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(claims.uid));
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <SessionProvider
        claims={claims}
        renderFallback={(profile) => <LaunchScreen query={profile} />}
      >
        <RequestPromptProvider>
          <NavigationRoot>
            <RouteStack routes={ROUTES} />
            <RecoveryListener />
            <OfflineStatementListener />
            <MerchantListeners />
            <ReaderModeListener />
            <RequestPrompts />
          </NavigationRoot>
        </RequestPromptProvider>
      </SessionProvider>
    </PersistQueryClientProvider>
  );
}
