import { createContext, useMemo, useState } from 'react';
import { Dialog } from '../components/Dialog.js';
import { Portal } from '../components/Portal.js';

export const DialogContext = createContext(null);

/** Shows one question at a time, in the order in which they were asked. */
export function DialogProvider({ children }) {
  const [queue, setQueue] = useState([]);
  const dialogs = useMemo(
    () => ({
      confirm: (options) =>
        new Promise((resolve) => setQueue((questions) => [...questions, { options, resolve }])),
    }),
    [],
  );
  const [question] = queue;
  const handleAnswer = (isConfirmed) => {
    setQueue((questions) => questions.filter((other) => other !== question));
    question.resolve(isConfirmed);
  };

  return (
    <DialogContext value={dialogs}>
      {children}
      {question && (
        <Portal>
          <Dialog {...question.options} onAnswer={handleAnswer} />
        </Portal>
      )}
    </DialogContext>
  );
}
