import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import * as Speech from 'expo-speech';
import errorSound from '../../assets/sounds/error.wav';
import successSound from '../../assets/sounds/success.wav';

const HAPTIC_BY_OUTCOME = {
  success: Haptics.NotificationFeedbackType.Success,
  warning: Haptics.NotificationFeedbackType.Warning,
  error: Haptics.NotificationFeedbackType.Error,
};
const SOUND_BY_OUTCOME = { success: successSound, error: errorSound };
const LOCALE_BY_LANGUAGE = { vi: 'vi-VN', en: 'en-US' };
// A till and a card reader have their own mute button, so they sound despite the ring switch.
const AUDIO_MODE = { playsInSilentMode: true, interruptionMode: 'mixWithOthers' };

const playerByOutcome = {};

/** Feedback only accompanies an outcome that the screen shows, so its failure stops nothing. */
function ignoreFailure(giveFeedback) {
  return (...args) => giveFeedback(...args).catch(() => {});
}

export const feedbackAdapter = {
  vibrate: ignoreFailure((outcome) => Haptics.notificationAsync(HAPTIC_BY_OUTCOME[outcome])),

  playSound: ignoreFailure(async (outcome) => {
    await setAudioModeAsync(AUDIO_MODE);
    playerByOutcome[outcome] ??= createAudioPlayer(SOUND_BY_OUTCOME[outcome]);
    await playerByOutcome[outcome].seekTo(0);
    playerByOutcome[outcome].play();
  }),

  /** Queues `text` behind whatever is being spoken. */
  speak: ignoreFailure(async (text, language) => {
    await setAudioModeAsync(AUDIO_MODE);
    Speech.speak(text, { language: LOCALE_BY_LANGUAGE[language] });
  }),
};
