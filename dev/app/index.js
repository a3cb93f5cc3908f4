// The dev entry point. `/` shows the panel around a frame, and that frame, `/?app`, runs App.
import { registerRootComponent } from 'expo';
import { InteractionManager } from 'react-native';
import { createDevApp } from './createDevApp.js';
import { fetchStackSettings } from './devServer.js';
import { Workbench } from './panel/Workbench.js';
import { getStandIn, setStandIn } from './standIns/standInState.js';

// In a browser, a list draws more rows in idle callbacks, which Chromium can withhold after a wheel
// event. With a deadline, react-native-web uses timers instead.
InteractionManager.setDeadline(50);

// Each run of the emulators starts empty, so an earlier run's sign-in and cache are void.
function discardEarlierRun({ runId }) {
  if (getStandIn('runId') === runId) return;
  localStorage.clear();
  setStandIn('runId', runId);
}

fetchStackSettings().then(async (settings) => {
  discardEarlierRun(settings);
  const isApp = new URLSearchParams(window.location.search).has('app');
  registerRootComponent(isApp ? await createDevApp(settings) : Workbench);
});
