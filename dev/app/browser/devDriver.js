import { getI18n } from 'react-i18next';
import { emitStandInEvent, getStandIn, setStandIn } from '../standIns/standInState.js';

/** Exposes the stand-ins to the browser tests and benchmarks. */
export function installDevDriver() {
  window.devDriver = {
    getStandIn,
    setStandIn,
    emitStandInEvent,
    getLanguage: () => getI18n().language,
    async changeLanguage(language) {
      await getI18n().changeLanguage(language);
    },
  };
}
