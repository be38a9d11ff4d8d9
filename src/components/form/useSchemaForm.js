import { valibotResolver } from '@hookform/resolvers/valibot';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { PARSE_CONFIG } from '@civar/domain/schemas/validate';
import { showMutationError } from '../../api/errors';

/**
 * react-hook-form with the valibot `schema` that the route also uses.
 * `form.submit(mutate, onSuccess)` returns a press handler that validates,
 * calls `mutate(values)` and assigns 422 errors to their fields. It does nothing
 * while a submission is pending. The mutation's endpoint must list 422 in
 * `inlineStatuses`.
 */
export function useSchemaForm(schema, defaultValues) {
  const form = useForm({
    resolver: valibotResolver(schema, PARSE_CONFIG),
    defaultValues,
  });
  const isPending = useRef(false);

  function showErrors(error) {
    Object.entries(error.fields ?? {}).forEach(([name, message]) => {
      if (name in form.getValues()) {
        form.setError(name, { message }, { shouldFocus: true });
      } else {
        showMutationError({ ...error, fields: { [name]: message } });
      }
    });
  }

  const submit = (mutate, onSuccess) => async () => {
    if (isPending.current) {
      return;
    }
    isPending.current = true;
    const validateAndSend = form.handleSubmit(async values => {
      const { data, error } = await mutate(values);
      return error ? showErrors(error) : onSuccess?.(data, values);
    });
    try {
      await validateAndSend();
    } finally {
      isPending.current = false;
    }
  };

  return { ...form, submit };
}
