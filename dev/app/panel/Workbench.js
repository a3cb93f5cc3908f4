import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useState } from 'react';
import { colors } from '../../../src/constants/theme.js';
import { setStandIn, useStandIn } from '../standIns/standInState.js';
import { ActionRow } from './controls.js';
import { Panel } from './Panel.js';
import './panel.css';

const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

const colorVariables = Object.fromEntries(
  Object.entries(colors).map(([name, value]) => [`--${name}`, value]),
);

function DirectionsNotice() {
  const destination = useStandIn('directions');
  if (!destination) return null;
  return (
    <div className="notice" role="status">
      <ActionRow
        title="A phone opens its maps app here"
        detail={`${destination.name} (${destination.lat}, ${destination.lng})`}
        actionLabel="Close"
        onAction={() => setStandIn('directions', null)}
      />
    </div>
  );
}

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
          <DirectionsNotice />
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
