import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import * as Speech from 'expo-speech';
import { feedbackAdapter } from '../../../src/adapters/feedbackAdapter.js';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn() }));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Warning: 'warning', Error: 'error' },
  notificationAsync: jest.fn(),
}));

test("speaks in the language's voice, despite the ring switch", async () => {
  await feedbackAdapter.speak('Đã nhận 30000 đồng', 'vi');
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
  expect(Speech.speak).toHaveBeenCalledWith('Đã nhận 30000 đồng', { language: 'vi-VN' });
});

test('plays a sound from its start each time, with one player', async () => {
  const player = { seekTo: jest.fn(), play: jest.fn() };
  createAudioPlayer.mockReturnValue(player);
  await feedbackAdapter.playSound('success');
  await feedbackAdapter.playSound('success');
  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(player.seekTo.mock.calls).toEqual([[0], [0]]);
  expect(player.play).toHaveBeenCalledTimes(2);
});

test('does not reject on a phone without haptics', async () => {
  Haptics.notificationAsync.mockRejectedValue(new Error('unavailable'));
  await expect(feedbackAdapter.vibrate('error')).resolves.toBeUndefined();
  expect(Haptics.notificationAsync).toHaveBeenCalledWith('error');
});
