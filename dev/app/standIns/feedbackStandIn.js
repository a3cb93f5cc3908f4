import { feedbackAdapter } from '../../../src/adapters/feedbackAdapter.js';
import { getStandIn, setStandIn } from './standInState.js';

const MAX_SPOKEN_TEXT_COUNT = 20;

// A browser refuses sound and vibration until the user has touched the page.
function requireUserActivation(giveFeedback) {
  return (...args) => navigator.userActivation.hasBeenActive && giveFeedback(...args);
}

/** The production adapter, with what it speaks also kept in `spokenTexts` for the panel and tests. */
export function createFeedbackStandIn() {
  return {
    vibrate: requireUserActivation(feedbackAdapter.vibrate),
    playSound: requireUserActivation(feedbackAdapter.playSound),
    speak(text, language) {
      setStandIn(
        'spokenTexts',
        [...getStandIn('spokenTexts', []), text].slice(-MAX_SPOKEN_TEXT_COUNT),
      );
      requireUserActivation(feedbackAdapter.speak)(text, language);
    },
  };
}
