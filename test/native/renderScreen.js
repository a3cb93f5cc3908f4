import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { createContext, use } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { AdaptersContext } from '../../src/context/AdaptersContext.js';
import { UiProvider } from '../../src/context/UiProvider.js';
import { NavigationRoot } from '../../src/navigation/NavigationRoot.js';
import { RouteStack } from '../../src/navigation/RouteStack.js';

export const INSETS = { top: 48, right: 0, bottom: 34, left: 0 };

const ElementContext = createContext(null);

/**
 * Renders `element` as the first screen of a stack whose second, `Other`, is empty. Resolves to its
 * `navigation`, and `replaceElement(nextElement)`.
 */
export async function renderScreen(element, adapters = {}) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  let navigation;
  function FirstScreen(screenProps) {
    ({ navigation } = screenProps);
    return use(ElementContext);
  }
  const routes = [
    { name: 'First', component: FirstScreen },
    { name: 'Other', component: function OtherScreen() {} },
  ];
  const createApp = (screenElement) => (
    <AdaptersContext value={adapters}>
      <UiProvider>
        <SafeAreaInsetsContext value={INSETS}>
          <QueryClientProvider client={queryClient}>
            <ElementContext value={screenElement}>
              <NavigationRoot>
                <RouteStack routes={routes} />
              </NavigationRoot>
            </ElementContext>
          </QueryClientProvider>
        </SafeAreaInsetsContext>
      </UiProvider>
    </AdaptersContext>
  );
  const { rerender } = render(createApp(element));
  // UiProvider renders its children once the fonts have loaded.
  await act(async () => {});
  return { navigation, replaceElement: (nextElement) => rerender(createApp(nextElement)) };
}
