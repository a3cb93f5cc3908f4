import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { Button } from '../../src/components/Button.js';
import { OverlayHost } from '../../src/components/OverlayHost.js';
import { Sheet } from '../../src/components/Sheet.js';
import { UiProvider } from '../../src/context/UiProvider.js';
import { useDialog } from '../../src/hooks/useDialog.js';

const backListeners = [];
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
  backListeners.push(listener);
  return { remove: () => backListeners.splice(backListeners.indexOf(listener), 1) };
});

/** Android's back button, or VoiceOver's escape gesture. */
function performBackAction() {
  return act(async () => {
    if (Platform.OS === 'android') backListeners.at(-1)();
    else fireEvent(screen.getByRole('heading'), 'accessibilityEscape');
  });
}

function SheetWithQuestion({ onAnswer }) {
  const [isVisible, setIsVisible] = useState(true);
  const { confirm } = useDialog();
  return (
    <OverlayHost>
      <Button label="Open" onPress={() => setIsVisible(true)} />
      <Sheet isVisible={isVisible} title="Card" onClose={() => setIsVisible(false)}>
        <Button label="Block" onPress={() => confirm({ title: 'Block it?' }).then(onAnswer)} />
      </Sheet>
    </OverlayHost>
  );
}

test('a dialog stacks over a sheet, and the back action closes one at a time', async () => {
  const onAnswer = jest.fn();
  render(<SheetWithQuestion onAnswer={onAnswer} />, { wrapper: UiProvider });
  // UiProvider renders its children once the fonts have loaded.
  await act(async () => {});
  fireEvent.press(screen.getByRole('button', { name: 'Block' }));
  expect(screen.getByRole('heading')).toHaveTextContent('Block it?');

  await performBackAction();
  expect(onAnswer).toHaveBeenCalledWith(false);
  expect(screen.getByRole('heading')).toHaveTextContent('Card');
  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();

  await performBackAction();
  expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
  expect(backListeners).toEqual([]);
});
