import { createContext, useState } from 'react';

/** The elements that OverlayHost draws, by portal id, in the order in which they opened. */
export const PortalElementsContext = createContext(null);
export const SetPortalElementsContext = createContext(null);

export function PortalProvider({ children }) {
  const [elementsById, setElementsById] = useState(() => new Map());
  return (
    <SetPortalElementsContext value={setElementsById}>
      <PortalElementsContext value={elementsById}>{children}</PortalElementsContext>
    </SetPortalElementsContext>
  );
}
