import { useState } from 'react';
import {
  changeCaption,
  changeText,
  clearFocus,
  createDocument,
  focusStart,
  formatText,
  insertImages,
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

/** Selections are kept outside React state, so moving the cursor renders nothing. */
function createCommands(setHistory, setCanFormat) {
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

  return {
    activateBlock(key) {
      activeKey = key;
      setCanFormat(true);
    },
    disableFormatting: () => setCanFormat(false),
    trackSelection: (key, selection) => selectionsByKey.set(key, selection),
    confirmFocus({ key, selection }) {
      activeKey = key;
      selectionsByKey.set(key, selection);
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
  const [canFormat, setCanFormat] = useState(false);
  const [commands] = useState(() => createCommands(setHistory, setCanFormat));
  return {
    ...history.document,
    canFormat,
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    commands,
  };
}
