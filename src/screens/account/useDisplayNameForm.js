import { profileChangesSchema } from '@civar/domain/schemas/account';
import { useUpdateProfileMutation } from '../../api/me';
import { useSchemaForm } from '../../components/form/useSchemaForm';

/** Returns `{form, submitForm}` for the display name of `profile`. */
export function useDisplayNameForm({ display_name, updated_at }, onSuccess) {
  const [updateProfile] = useUpdateProfileMutation();
  const form = useSchemaForm(profileChangesSchema, {
    display_name: display_name ?? '',
  });
  const submitForm = form.submit(
    fields => updateProfile({ ...fields, updated_at }),
    onSuccess,
  );
  return { form, submitForm };
}
