import { act, renderHook, screen } from '@testing-library/react-native';
import { useContext } from 'react';
import {
  RequestPromptContext,
  RequestPromptProvider,
  SetRequestPromptContext,
} from '../../src/context/RequestPromptContext.js';
import { useAuthorizedRequest } from '../../src/hooks/useAuthorizedRequest.js';
import { PaymentRequestSheet } from '../../src/screens/merchant/PaymentRequestSheet.js';
import { renderScreen } from './renderScreen.js';

jest.mock('../../src/hooks/useAuthorizedRequest.js', () => ({ useAuthorizedRequest: jest.fn() }));
jest.mock('../../src/hooks/useSession.js', () => ({ useSession: () => ({ publicKey: null }) }));
jest.mock('../../src/services/functionsService.js', () => ({}));

const point = { name: 'Phở Thìn', address: '13 Lò Đúc', category: 'store' };
const paymentRequest = { id: 'request-1', amount: 50_000, point, lines: [], cardLast4: '1234' };

test("a merchant's approval request is hidden during another request's prompt, but not its own", async () => {
  const createSheet = (prompt) => (
    <RequestPromptContext value={prompt}>
      <PaymentRequestSheet paymentRequest={paymentRequest} remainingSeconds={60} />
    </RequestPromptContext>
  );
  useAuthorizedRequest.mockReturnValue({ isSubmitting: false });
  const { replaceElement } = await renderScreen(createSheet({ type: 'checking' }), {
    feedback: { vibrate() {} },
  });
  expect(screen.queryByText(point.name)).toBeNull();

  replaceElement(createSheet(null));
  expect(screen.queryByText(point.name)).not.toBeNull();

  useAuthorizedRequest.mockReturnValue({ isSubmitting: true });
  replaceElement(createSheet({ type: 'pin' }));
  expect(screen.queryByText(point.name)).not.toBeNull();
});

test('a PIN prompt resolves to null when another request replaces it', () => {
  const { result } = renderHook(() => useContext(SetRequestPromptContext), {
    wrapper: RequestPromptProvider,
  });
  const setPrompt = result.current;
  const resolve = jest.fn();
  act(() => setPrompt({ type: 'pin', resolve }));
  act(() => setPrompt((prompt) => ({ ...prompt, isSending: true })));
  expect(resolve).not.toHaveBeenCalled();
  act(() => setPrompt(null));
  expect(resolve).toHaveBeenCalledWith(null);
});
