import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { shallowEqual, useSelector, useStore } from 'react-redux';
import { findConflictingFields, getChangedFields } from '@civar/domain/changes';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import {
  draftRebased,
  draftRemoved,
  draftSaved,
  selectDraft,
} from '../../../redux/slices/drafts';
import { RefetchRecordContext } from './FormScreen';

export const getDraftKey = (name, id) => `${name}:${id ?? 'new'}`;

const getFormValues = (record, defaults) =>
  Object.fromEntries(
    Object.entries(defaults).map(([field, defaultValue]) => [
      field,
      record[field] ?? defaultValue,
    ]),
  );

const pickFields = (values, fields) =>
  Object.fromEntries(fields.map(field => [field, values[field]]));

/** Calls `listener` with a copy of the values whenever one of them changes. */
function useValuesListener({ subscribe, getValues }, listener) {
  const onChange = useEffectEvent(listener);
  useEffect(() => {
    let previousJson = JSON.stringify(getValues());
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        const json = JSON.stringify(values);
        if (json !== previousJson) {
          previousJson = json;
          onChange(JSON.parse(json));
        }
      },
    });
  }, [subscribe, getValues]);
}

/**
 * A `useSchemaForm` for use inside `FormScreen`. `defaults` lists every field
 * with its value where `record` has none. Edited fields persist as a draft under
 * `name` and `record.id`, and are reapplied when `record.updated_at` changes.
 * `form.submit(mutate, onSuccess)` calls `mutate({...values, id, updated_at})`.
 */
export function useDraftForm({ name, schema, record = {}, defaults }) {
  const store = useStore();
  const refetchRecord = useContext(RefetchRecordContext);
  const { id, updated_at: updatedAt } = record;
  const key = getDraftKey(name, id);
  const savedValues = getFormValues(record, defaults);
  const getDraftValues = () => ({
    ...savedValues,
    ...selectDraft(store.getState(), key)?.changes,
  });

  const form = useSchemaForm(schema, getDraftValues());
  const hasDraft = useSelector(state => Boolean(selectDraft(state, key)));
  const draftUpdatedAt = useSelector(
    state => selectDraft(state, key)?.updatedAt,
  );
  const conflictingFields = useSelector(state => {
    const { changes = {}, original = savedValues } =
      selectDraft(state, key) ?? {};
    return findConflictingFields(original, changes, savedValues);
  }, shallowEqual);
  const [isRestored, setRestored] = useState(hasDraft);

  function removeDraft() {
    store.dispatch(draftRemoved(key));
    setRestored(false);
  }

  useValuesListener(form, values => {
    const changes = getChangedFields(savedValues, values);
    if (Object.keys(changes).length > 0) {
      const original = pickFields(
        { ...savedValues, ...selectDraft(store.getState(), key)?.original },
        Object.keys(changes),
      );
      store.dispatch(draftSaved({ key, changes, original, updatedAt }));
    } else {
      removeDraft();
    }
  });

  const reapplyDraft = useEffectEvent(() => form.reset(getDraftValues()));
  useEffect(() => {
    reapplyDraft();
  }, [key, updatedAt]);

  const submit = (mutate, onSuccess) =>
    form.submit(async values => {
      const result = await mutate({ ...values, id, updated_at: updatedAt });
      if (!result.error) {
        removeDraft();
      } else if (result.error.status === 409) {
        refetchRecord?.();
      }
      return result;
    }, onSuccess);

  function discardDraft() {
    removeDraft();
    form.reset(savedValues);
  }

  /** Replaces the draft's `fields` with the record's values. */
  const discardFields = fields =>
    form.reset({ ...form.getValues(), ...pickFields(savedValues, fields) });

  /** Marks `version` as this user's own write, which is not a conflict. */
  const acceptVersion = version =>
    store.dispatch(draftRebased({ key, updatedAt: version }));

  return {
    ...form,
    submit,
    discardDraft,
    discardFields,
    acceptVersion,
    savedValues,
    conflictingFields,
    hasDraft,
    isRestored,
    hasConflict: hasDraft && draftUpdatedAt < updatedAt,
  };
}
