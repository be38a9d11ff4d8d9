import { useState } from 'react';
import {
  changeCaption,
  changeText,
  clearFocus,
  createDocument,
  focusStart,
  formatText,
  insertImages,
  listActiveFormats,
  mergeWithPrevious,
  removeImage,
  resolvePosition,
} from '@civar/domain/editor/document';
import {
  createHistory,
  recordChange,
  redoChange,
  undoChange,
} from '@civar/domain/editor/history';

/** Commands track selections themselves, because input events can precede a render. */
function createCommands(setHistory, setCursor) {
  const selectionsByKey = new Map();
  let activeKey;

  /** Applies `command` without adding an undo step. */
  const updateDocument = command =>
    setHistory(history => ({
      ...history,
      document: command(history.document),
    }));

  function editText(command, argument, { key = activeKey, typedAt } = {}) {
    const selection = selectionsByKey.get(key);
    setHistory(history => {
      const position = resolvePosition(history.document, { key, selection });
      const document = command(history.document, position, argument);
      return recordChange(history, document, { position, typedAt });
    });
  }

  const editImage = (command, argument, { key, typedAt }) =>
    setHistory(history =>
      recordChange(history, command(history.document, { key }, argument), {
        typedAt,
      }),
    );

  function activateBlock(key) {
    activeKey = key;
    setCursor({ key, selection: selectionsByKey.get(key) });
  }

  return {
    activateBlock,
    disableFormatting: () => setCursor(null),
    trackSelection(key, selection) {
      selectionsByKey.set(key, selection);
      setCursor(cursor => (cursor?.key === key ? { key, selection } : cursor));
    },
    confirmFocus({ key, selection }) {
      selectionsByKey.set(key, selection);
      activateBlock(key);
      updateDocument(clearFocus);
    },
    focusStart: () => updateDocument(focusStart),
    handleBackspace(key) {
      if (selectionsByKey.get(key)?.end === 0) {
        editText(mergeWithPrevious, null, { key });
      }
    },
    changeText: (key, text) =>
      editText(changeText, text, { key, typedAt: Date.now() }),
    formatText: transform => editText(formatText, transform),
    insertImages: paths => editText(insertImages, paths),
    changeCaption: (key, text) =>
      editImage(changeCaption, text, { key, typedAt: Date.now() }),
    removeImage: key => editImage(removeImage, null, { key }),
    undoChange: () => setHistory(undoChange),
    redoChange: () => setHistory(redoChange),
    loadBody: body => setHistory(createHistory(createDocument(body))),
  };
}

/** Holds the blocks of a body and their undo history. `commands` is stable. */
export function useBodyEditor(initialBody) {
  const [history, setHistory] = useState(() =>
    createHistory(createDocument(initialBody)),
  );
  // Null while the title or a caption has the focus.
  const [cursor, setCursor] = useState(null);
  const [commands] = useState(() => createCommands(setHistory, setCursor));
  const { document } = history;
  return {
    ...document,
    canFormat: cursor !== null,
    activeFormats: cursor
      ? listActiveFormats(document, resolvePosition(document, cursor))
      : [],
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    commands,
  };
}
