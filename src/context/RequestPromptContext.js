import { createContext, useState } from 'react';

export const RequestPromptContext = createContext(null);
export const SetRequestPromptContext = createContext(null);

/** Holds the prompt that `useAuthorizedRequest` asks for and `RequestPrompts` draws. */
export function RequestPromptProvider({ children }) {
  const [prompt, setPrompt] = useState(null);
  return (
    <SetRequestPromptContext value={setPrompt}>
      <RequestPromptContext value={prompt}>{children}</RequestPromptContext>
    </SetRequestPromptContext>
  );
}
