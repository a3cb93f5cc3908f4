// These run in the page.

/** Runs before the app. `window.probe` gets the navigator and a log of the HTTP exchanges. */
export function installProbe() {
  const probe = { navigation: null, exchanges: [], pendingCount: 0 };
  window.probe = probe;
  // React Navigation registers each container here, for its developer tools.
  window.REACT_NAVIGATION_DEVTOOLS = { set: (navigation) => Object.assign(probe, { navigation }) };

  async function logExchange(request, responsePromise) {
    const exchange = { url: request.url, responseText: '' };
    const [requestText, { body }] = await Promise.all([request.text(), responsePromise]);
    probe.exchanges.push(Object.assign(exchange, { requestText }));
    for await (const text of body.pipeThrough(new TextDecoderStream())) {
      // A listener's stream outlives the log in which it began.
      if (!probe.exchanges.includes(exchange)) {
        probe.exchanges.push(Object.assign(exchange, { requestText: '', responseText: '' }));
      }
      exchange.responseText += text;
    }
  }

  const sendRequest = window.fetch;
  window.fetch = (...args) => {
    const request = new Request(...args);
    const requestCopy = request.clone();
    const pendingChange = request.url.includes('/Listen/') ? 0 : 1;
    const responsePromise = sendRequest(request);
    probe.pendingCount += pendingChange;
    const finishExchange = () => {
      probe.pendingCount -= pendingChange;
    };
    const responseCopy = responsePromise.then((response) => response.clone());
    logExchange(requestCopy, responseCopy).then(finishExchange, finishExchange);
    return responsePromise;
  };
}

/**
 * Opens the route `name` and returns `{ durationMs, exchanges }`. Without a `name`, it times the
 * first screen from the start of the page's load. A screen is open at the first frame with no
 * skeleton and no request in flight, if that lasts.
 */
export async function timeOpening({ name, params }) {
  const QUIET_PERIOD_MS = 150;
  const TIMEOUT_MS = 120_000;
  const { probe } = window;
  const startMs = name ? performance.now() : 0;
  if (name) {
    probe.exchanges = [];
    probe.navigation.navigate(name, params);
  }

  let loadedAtMs = null;
  while (loadedAtMs === null || performance.now() - loadedAtMs < QUIET_PERIOD_MS) {
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    const routeName = probe.navigation?.getCurrentRoute()?.name;
    if (name && !routeName) throw new Error(`route ${name} unmounted the navigator`);
    if (performance.now() - startMs > TIMEOUT_MS) {
      throw new Error(`route ${name} must load in ${TIMEOUT_MS} ms; the route is ${routeName}`);
    }
    const isLoading = probe.pendingCount > 0 || document.querySelector('[aria-label=Loading]');
    const isLoaded = routeName && routeName === (name ?? routeName) && !isLoading;
    loadedAtMs = isLoaded ? (loadedAtMs ?? performance.now()) : null;
  }
  return { durationMs: loadedAtMs - startMs, exchanges: probe.exchanges };
}

/** Returns whether the route changed. Reader mode is left only with a proof. */
export function goBack() {
  const { navigation } = window.probe;
  if (!navigation.canGoBack()) return true;
  const { key } = navigation.getCurrentRoute();
  navigation.goBack();
  return navigation.getCurrentRoute().key !== key;
}

/** Lists the routes of the stack and of its tabs, except the one that the app starts on. */
export function listRouteNames() {
  const { navigation } = window.probe;
  const {
    routeNames,
    routes: [firstRoute],
  } = navigation.getRootState();
  const startNames = [firstRoute.name, navigation.getCurrentRoute().name];
  return [...(firstRoute.state?.routeNames ?? []), ...routeNames].filter(
    (name) => !startNames.includes(name),
  );
}
