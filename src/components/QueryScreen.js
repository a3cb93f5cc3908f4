import { QueryState } from './QueryState.js';
import { Screen } from './Screen.js';

/**
 * For a screen whose title or footer depends on its data: `children(data)` returns that Screen, and
 * until there is data, a Screen with `title` shows the state of `query`.
 */
export function QueryScreen({ title, query, skeleton, children }) {
  if (query.data) return children(query.data);
  return (
    <Screen title={title}>
      <QueryState query={query} skeleton={skeleton} />
    </Screen>
  );
}
