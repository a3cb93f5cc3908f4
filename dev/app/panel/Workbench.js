import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useState } from 'react';
import { colors } from '../../../src/constants/theme.js';
import { useStandIn } from '../standIns/standInState.js';
import { Panel } from './Panel.js';
import './panel.css';

const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

const colorVariables = Object.fromEntries(
  Object.entries(colors).map(([name, value]) => [`--${name}`, value]),
);

/** The app in a phone-sized frame, beside the panel or, on a narrow window, under it. */
export function Workbench() {
  useFonts({ Montserrat_500Medium, Montserrat_700Bold });
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const launchCount = useStandIn('launchCount', 0);

  return (
    <QueryClientProvider client={queryClient}>
      <div className="workbench" data-panel-open={isPanelOpen} style={colorVariables}>
        <main>
          <iframe key={launchCount} title="Tích" src="/?app" allow="camera; clipboard-write" />
        </main>
        <Panel />
        <button
          className="panelToggle"
          aria-expanded={isPanelOpen}
          onClick={() => setIsPanelOpen(!isPanelOpen)}
        >
          {isPanelOpen ? 'App' : 'Dev'}
        </button>
      </div>
    </QueryClientProvider>
  );
}
