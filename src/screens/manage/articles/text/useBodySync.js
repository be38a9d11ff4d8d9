import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { AppState } from 'react-native';
import { serializeBlocks } from '@civar/domain/editor/blocks';

const SYNC_INTERVAL_MS = 700;

/**
 * Keeps the form's `body` and a `useBodyEditor` in sync. Every form change
 * persists the whole draft, so writes are throttled, and flushed when the screen
 * or the app is left. Returns the function that flushes them.
 */
export function useBodySync({ control, setValue, clearErrors }, editor) {
  const { blocks, canUndo, canRedo, commands } = editor;
  const navigation = useNavigation();
  const body = useWatch({ control, name: 'body' });
  const syncedBody = useRef(body);
  const pendingWrite = useRef(null);
  const isEdited = canUndo || canRedo;

  const cancelWrite = useCallback(() => {
    clearTimeout(pendingWrite.current?.timer);
    pendingWrite.current = null;
  }, []);

  const flushBody = useCallback(() => {
    if (pendingWrite.current) {
      syncedBody.current = serializeBlocks(pendingWrite.current.blocks);
      cancelWrite();
      setValue('body', syncedBody.current);
      clearErrors('body');
    }
  }, [cancelWrite, setValue, clearErrors]);

  useEffect(() => {
    if (isEdited) {
      const timer =
        pendingWrite.current?.timer ?? setTimeout(flushBody, SYNC_INTERVAL_MS);
      pendingWrite.current = { blocks, timer };
    }
  }, [blocks, isEdited, flushBody]);

  // The form is reset when its draft is discarded or a newer record loads.
  useEffect(() => {
    if (body !== syncedBody.current) {
      syncedBody.current = body;
      cancelWrite();
      commands.loadBody(body);
    }
  }, [body, cancelWrite, commands]);

  useEffect(() => {
    const appState = AppState.addEventListener('change', flushBody);
    const removeListener = navigation.addListener('beforeRemove', flushBody);
    return () => {
      appState.remove();
      removeListener();
    };
  }, [navigation, flushBody]);

  useEffect(() => cancelWrite, [cancelWrite]);

  return flushBody;
}
