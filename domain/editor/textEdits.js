/**
 * The editor's commands map an input state `{text, selection}` to a new one. A
 * selection, like every range, is `{start, end}` in UTF-16 offsets.
 */

const LINE_PREFIX = /^(?:#{1,6} |> ?|(?:[-+*•]|\d+[.)])[ \t])*/;
const SPACE_OR_MARKER = /[\s*]/;

export const createCursor = offset => ({ start: offset, end: offset });

export const containsRange = (outer, inner) =>
  outer.start <= inner.start && inner.end <= outer.end;

export const overlapsRange = (a, b) => a.start < b.end && b.start < a.end;

export const createInsertion = (offset, text) => ({
  ...createCursor(offset),
  text,
});

export const createDeletion = (start, end) => ({ start, end, text: '' });

/** `skipsInsertion` moves `offset` past text that is inserted exactly there. */
const mapOffset = (offset, edits, skipsInsertion) =>
  edits
    .filter(
      ({ start }) => start < offset || (skipsInsertion && start === offset),
    )
    .reduce(
      (mapped, { start, end, text }) =>
        mapped + text.length - (Math.min(end, offset) - start),
      offset,
    );

/**
 * Applies non-overlapping `edits`, each `{start, end, text}`. The selection
 * stays on the same characters.
 */
export function applyEdits({ text, selection }, edits) {
  const sortedEdits = [...edits].sort(
    (a, b) => a.start - b.start || a.end - b.end,
  );
  const parts = sortedEdits.map(
    (edit, index) =>
      text.slice(sortedEdits[index - 1]?.end, edit.start) + edit.text,
  );
  const start = mapOffset(selection.start, edits, true);
  const end = Math.max(start, mapOffset(selection.end, edits, false));
  return {
    text: parts.join('') + text.slice(sortedEdits.at(-1)?.end),
    selection: { start, end },
  };
}

/** Returns the line that contains `offset`, as `{start, end, text}`. */
export function getLineAt(text, offset) {
  const start = text.slice(0, offset).lastIndexOf('\n') + 1;
  const lineBreak = text.indexOf('\n', offset);
  const end = lineBreak < 0 ? text.length : lineBreak;
  return { start, end, text: text.slice(start, end) };
}

export function getSelectedLines({ text, selection }) {
  const lines = [getLineAt(text, selection.start)];
  while (lines.at(-1).end + 1 < selection.end) {
    lines.push(getLineAt(text, lines.at(-1).end + 1));
  }
  return lines;
}

/**
 * Returns the selected range of each line without its prefix, outer spaces and
 * outer emphasis markers, because inline Markdown cannot enclose those.
 */
export const getInlineRanges = ({ text, selection }) =>
  getSelectedLines({ text, selection }).flatMap(line => {
    const [prefix] = LINE_PREFIX.exec(line.text);
    let start = Math.max(selection.start, line.start + prefix.length);
    let end = Math.min(selection.end, line.end);
    while (start < end && SPACE_OR_MARKER.test(text[start])) {
      start += 1;
    }
    while (start < end && SPACE_OR_MARKER.test(text[end - 1])) {
      end -= 1;
    }
    return start < end ? { start, end } : [];
  });
