import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../../components/Button';
import BottomSheet from '../../../../components/modals/BottomSheet';
import SegmentedControl from '../../../../components/SegmentedControl';
import ThemedText from '../../../../components/ThemedText';
import FieldComparison from './FieldComparison';

const SIDES = ['theirs', 'mine'];

const toComparedField = field =>
  ['lat', 'lng'].includes(field) ? 'pin' : field;

function FieldConflict({ field, savedValues, draftValues, side, onChange }) {
  const { t } = useTranslation();
  const label = t([`manage.fields.${field}`, `managePlaces.fields.${field}`]);
  return (
    <View style={styles.field}>
      <ThemedText variant="title" heading={3}>
        {label}
      </ThemedText>
      <SegmentedControl
        label={label}
        options={SIDES.map(value => ({
          value,
          label: t(`manage.conflict.${value}`),
        }))}
        value={side}
        onChange={onChange}
      />
      <FieldComparison
        field={field}
        placeName={savedValues.name}
        oldValues={savedValues}
        newValues={draftValues}
        highlightsOld={side === 'theirs'}
      />
    </View>
  );
}

function ConflictList({ form, onDone }) {
  const { t } = useTranslation();
  // A snapshot, so that the closing sheet keeps its content.
  const [{ formFields, ...values }] = useState(() => ({
    formFields: form.conflictingFields,
    savedValues: form.savedValues,
    draftValues: { ...form.getValues() },
  }));
  const [sideByField, setSideByField] = useState({});

  function applyChoices() {
    form.discardFields(
      formFields.filter(
        field => sideByField[toComparedField(field)] === 'theirs',
      ),
    );
    onDone();
  }

  return (
    <>
      {[...new Set(formFields.map(toComparedField))].map(field => (
        <FieldConflict
          key={field}
          field={field}
          {...values}
          side={sideByField[field] ?? 'mine'}
          onChange={side => setSideByField({ ...sideByField, [field]: side })}
        />
      ))}
      <Button label={t('common.done')} onPress={applyChoices} />
    </>
  );
}

/** Lets the user keep either value of each field that both users changed. */
export default function ConflictSheet({ form, visible, onClose }) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      visible={visible}
      title={t('manage.conflict.title')}
      onClose={onClose}
    >
      <ConflictList form={form} onDone={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
});
