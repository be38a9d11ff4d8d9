import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { email } from '@civar/domain/schemas/account';
import { useReplaceOwnersMutation } from '../../../api/manage/places';
import Button from '../../../components/Button';
import FormField from '../../../components/form/FormField';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import ListRow from '../../../components/ListRow';
import ConfirmButton from '../kit/ConfirmButton';
import FormSection from '../kit/FormSection';

// Named after the route's field, so that its 422 shows under the input.
const newOwnerSchema = v.object({ emails: email });

function OwnerRow({ owner, onRemove }) {
  const { t } = useTranslation();
  const name = owner.display_name ?? owner.email;
  return (
    <ListRow
      title={name}
      hint={owner.display_name && owner.email}
      flush
      trailing={
        <ConfirmButton
          compact
          label={t('managePlaces.owners.remove')}
          name={t('managePlaces.owners.removeNamed', { name })}
          title={t('managePlaces.owners.removeTitle', { name })}
          message={t('managePlaces.owners.removeMessage')}
          onConfirm={onRemove}
        />
      }
    />
  );
}

/** Saves at once, and calls `onChange` with the place's new `updated_at`. */
export default function OwnersSection({ place, onChange }) {
  const { t } = useTranslation();
  const form = useSchemaForm(newOwnerSchema, { emails: '' });
  const [replaceOwners, { isLoading }] = useReplaceOwnersMutation();
  const currentEmails = place.owners.map(owner => owner.email);

  async function saveOwners(emails) {
    const { id, updated_at } = place;
    const result = await replaceOwners({ id, updated_at, emails });
    if (result.data) {
      onChange(result.data.updated_at);
    }
    return result;
  }

  const addOwner = form.submit(
    ({ emails: newEmail }) => saveOwners([...currentEmails, newEmail]),
    () => form.reset(),
  );
  const removeOwner = owner =>
    saveOwners(currentEmails.filter(address => address !== owner.email));

  return (
    <FormSection
      title={t('managePlaces.owners.title')}
      hint={t('managePlaces.owners.hint')}
    >
      {place.owners.map(owner => (
        <OwnerRow
          key={owner.id}
          owner={owner}
          onRemove={() => removeOwner(owner)}
        />
      ))}
      <FormField
        form={form}
        name="emails"
        label={t('managePlaces.owners.email')}
        icon="email-outline"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={addOwner}
      />
      <Button
        compact
        kind="tonal"
        icon="account-plus-outline"
        label={t('managePlaces.owners.add')}
        busy={isLoading}
        onPress={addOwner}
      />
    </FormSection>
  );
}
