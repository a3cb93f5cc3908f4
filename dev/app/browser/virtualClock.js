import { getStandIn, subscribeToStandIn } from '../standIns/standInState.js';

/** Runs the page's `Date` ahead by the stand-in `clockOffsetMs`, in step with the server's clock. */
export function installVirtualClock() {
  const RealDate = Date;
  let offsetMs = getStandIn('clockOffsetMs', 0);
  subscribeToStandIn('clockOffsetMs', (value) => (offsetMs = value));
  const now = () => RealDate.now() + offsetMs;

  window.Date = new Proxy(RealDate, {
    construct: (target, args, newTarget) =>
      Reflect.construct(target, args.length > 0 ? args : [now()], newTarget),
    get: (target, name) => (name === 'now' ? now : target[name]),
  });
}
