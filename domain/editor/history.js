const MAX_UNDO_STEPS = 100;
const TYPING_PAUSE_MS = 1000;

export const createHistory = document => ({ past: [], document, future: [] });

/**
 * Makes `document` current. Undoing it moves the cursor to `position`, if given.
 * Changes whose `typedAt` times are less than TYPING_PAUSE_MS apart form one step.
 */
export function recordChange(
  history,
  document,
  { position = null, typedAt } = {},
) {
  if (document === history.document) {
    return history;
  }
  const isSameStep = typedAt - history.typedAt < TYPING_PAUSE_MS;
  const past = isSameStep
    ? history.past
    : [...history.past, { ...history.document, focus: position }];
  return { past: past.slice(-MAX_UNDO_STEPS), document, future: [], typedAt };
}

export function undoChange(history) {
  const { past, document, future } = history;
  return past.length === 0
    ? history
    : {
        past: past.slice(0, -1),
        document: past.at(-1),
        future: [document, ...future],
      };
}

export function redoChange(history) {
  const { past, document, future } = history;
  return future.length === 0
    ? history
    : {
        past: [...past, document],
        document: future[0],
        future: future.slice(1),
      };
}
