import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { accountRoutes } from '../screens/account/routes.js';
import { createQueryClient } from '../services/queryCache.js';
import { NavigationRoot } from './NavigationRoot.js';
import { RouteStack } from './RouteStack.js';

export function SignedOutApp({ wasSignedIn }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <NavigationRoot initialState={{ routes: [{ name: 'SignIn', params: { wasSignedIn } }] }}>
        <RouteStack routes={accountRoutes} />
      </NavigationRoot>
    </QueryClientProvider>
  );
}
