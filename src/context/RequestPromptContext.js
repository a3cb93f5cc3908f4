import { createContext, useEffect, useState } from 'react';

export const RequestPromptContext = createContext(null);
export const SetRequestPromptContext = createContext(null);

/** Holds the prompt that `useAuthorizedRequest` asks for and `RequestPrompts` draws. */
export function RequestPromptProvider({ children }) {
  const [prompt, setPrompt] = useState(null);
  // A PIN sheet that another request replaces cancels its own request, which would otherwise hang.
  const resolvePin = prompt?.resolve;
  useEffect(() => () => resolvePin?.(null), [resolvePin]);
  return (
    <SetRequestPromptContext value={setPrompt}>
      <RequestPromptContext value={prompt}>{children}</RequestPromptContext>
    </SetRequestPromptContext>
  );
}
