import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { MAX_ARTICLE_PLACES } from '@civar/domain/schemas/article';
import Button from '../../../../components/Button';
import HelperText from '../../../../components/form/HelperText';
import IconButton from '../../../../components/IconButton';
import ListRow from '../../../../components/ListRow';
import { selectCardsById } from '../../../../redux/guide';
import FormSection from '../../kit/FormSection';
import { PlaceSheet } from '../../kit/fields/PlaceField';
import { useArticleEditor } from '../EditorContext';

function LinkedPlaceRow({ id, onRemove }) {
  const { t } = useTranslation();
  const { article } = useArticleEditor();
  const card = useSelector(selectCardsById).get(id);
  const place = card ?? article.places?.find(item => item.id === id);
  const name = place?.name ?? t('manageArticles.places.removed');
  return (
    <ListRow
      icon="map-marker-outline"
      title={name}
      hint={card ? card.address : t('manageArticles.places.hidden')}
      trailing={
        <IconButton
          icon="close"
          color="muted"
          label={t('manage.images.remove', { label: name })}
          onPress={onRemove}
        />
      }
      flush
    />
  );
}

export default function PlacesSection({ form }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const { field, fieldState } = useController({
    control: form.control,
    name: 'place_ids',
  });
  const placeIds = field.value;

  return (
    <FormSection
      title={t('manageArticles.places.title')}
      hint={t('manageArticles.places.hint')}
    >
      {placeIds.map(id => (
        <LinkedPlaceRow
          key={id}
          id={id}
          onRemove={() =>
            field.onChange(placeIds.filter(other => other !== id))
          }
        />
      ))}
      <HelperText error={fieldState.error?.message} />
      {placeIds.length < MAX_ARTICLE_PLACES && (
        <Button
          compact
          kind="tonal"
          icon="map-marker-plus-outline"
          label={t('manageArticles.places.add')}
          onPress={() => setOpen(true)}
        />
      )}
      <PlaceSheet
        visible={isOpen}
        title={t('manageArticles.places.add')}
        predicate={place => !placeIds.includes(place.id)}
        onSelect={id => field.onChange([...placeIds, id])}
        onClose={() => setOpen(false)}
      />
    </FormSection>
  );
}
