import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { CodeScanner } from '../../src/components/CodeScanner.js';
import { Sheet } from '../../src/components/Sheet.js';
import { renderScreen } from './renderScreen.js';

const scanner = {
  CameraView: (cameraProps) => <View testID="camera" {...cameraProps} />,
  getPermission: async () => ({ status: 'granted' }),
};

const queryCamera = () => screen.queryByTestId('camera', { includeHiddenElements: true });

async function renderScanner(header) {
  const onScan = jest.fn();
  const { navigation } = await renderScreen(<CodeScanner {...{ onScan, header }} />, { scanner });
  await screen.findByTestId('camera', { includeHiddenElements: true });
  return { navigation, listScans: () => onScan.mock.calls.flat() };
}

function reportBarcodes(...barcodes) {
  for (const barcode of barcodes) queryCamera().props.onBarcodeScanned(barcode);
}

test('two codes that stay in view are each read once', async () => {
  const { listScans } = await renderScanner();
  reportBarcodes({ data: 'menu' }, { data: 'bill' }, { data: 'menu' }, { data: 'bill' });
  expect(listScans()).toEqual(['menu', 'bill']);
});

test("the whole text of a code is read, not Android's display value", async () => {
  const { listScans } = await renderScanner();
  reportBarcodes({ data: 'BCD', raw: 'BCD\n002\n1\nSCT' });
  expect(listScans()).toEqual(['BCD\n002\n1\nSCT']);
});

test('a code is ignored while a sheet covers the scanner', async () => {
  const { listScans } = await renderScanner(<Sheet isVisible title="Approve payment" />);
  reportBarcodes({ data: 'bill' });
  expect(listScans()).toEqual([]);
});

test('leaving the screen releases the camera, and it returns without the torch', async () => {
  const { navigation } = await renderScanner();
  fireEvent.press(screen.getByRole('switch'));
  expect(queryCamera().props.enableTorch).toBe(true);
  act(() => navigation.navigate('Other'));
  expect(queryCamera()).toBeNull();
  act(() => navigation.popToTop());
  expect(queryCamera().props.enableTorch).toBe(false);
});
