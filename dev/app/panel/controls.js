import { useMutation, useQueryClient } from '@tanstack/react-query';
import { setStandIn, useStandIn } from '../standIns/standInState.js';
import './controls.css';

export function Section({ title, hint, children }) {
  return (
    <section className="section" aria-label={title}>
      <h2>{title}</h2>
      {hint && <p className="hint">{hint}</p>}
      {children}
    </section>
  );
}

/** `options` maps each value to its label. */
export function Choice({ label, value, options, onChange }) {
  const { mutate, error } = useAction(onChange);
  return (
    <div className="choice" role="group" aria-label={label}>
      <span className="title">{label}</span>
      <div className="options">
        {Object.entries(options).map(([option, optionLabel]) => (
          <button
            key={option}
            aria-pressed={option === String(value)}
            onClick={() => mutate(option)}
          >
            {optionLabel}
          </button>
        ))}
      </div>
      <ErrorText error={error} />
    </div>
  );
}

export function StandInChoice({ name, defaultValue, ...choiceProps }) {
  const value = useStandIn(name, defaultValue);
  return <Choice {...choiceProps} value={value} onChange={(option) => setStandIn(name, option)} />;
}

export function ActionButton({ label, accessibleName, isDisabled, onAction }) {
  const { mutate, isPending, error } = useAction(onAction);
  return (
    <>
      <button
        className="action"
        aria-label={accessibleName}
        disabled={isDisabled || isPending}
        onClick={() => mutate()}
      >
        {label}
      </button>
      <ErrorText error={error} />
    </>
  );
}

export function ActionRow({ title, detail, actionLabel, isDisabled, onAction, children }) {
  return (
    <div className="row">
      <div className="text">
        <span className="title">{title}</span>
        {detail && <span className="detail">{detail}</span>}
      </div>
      {children}
      {onAction && (
        <ActionButton
          label={actionLabel}
          accessibleName={`${actionLabel}: ${title}`}
          isDisabled={isDisabled}
          onAction={onAction}
        />
      )}
    </div>
  );
}

function ErrorText({ error }) {
  return error && <p role="alert">{error.message}</p>;
}

/** Runs `action`, then refreshes everything that the panel shows. */
function useAction(action) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (input) => action(input),
    onSuccess: () => queryClient.invalidateQueries(),
  });
}
