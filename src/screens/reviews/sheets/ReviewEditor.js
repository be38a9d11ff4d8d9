import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reviewSchema } from '@civar/domain/schemas/review';
import {
  useDeleteReviewMutation,
  useSaveReviewMutation,
} from '../../../api/reviews';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { showToast } from '../../../utils/toast';
import EditorSheet from './EditorSheet';
import ReviewTextField from './ReviewTextField';
import StarField from './StarField';

/** Edits the member's `review` of `place`, or creates it if it is null. */
export default function ReviewEditor({ place, review, ...sheetProps }) {
  const { t } = useTranslation();
  const [saveReview] = useSaveReviewMutation();
  const [deleteReview] = useDeleteReviewMutation();
  // Fixed at mount, so the layout does not change during the exit animation.
  const [isNew] = useState(!review);
  const form = useSchemaForm(reviewSchema, {
    stars: review?.stars ?? 0,
    body: review?.body ?? '',
  });

  async function submitReview(values) {
    const result = await saveReview({
      ...values,
      place_id: place.id,
      updated_at: review?.updated_at,
    });
    if (result.error?.status === 'offline') {
      showToast('bad', t('writes.offline'), t('reviews.editor.notSent'));
    }
    return result;
  }

  return (
    <EditorSheet
      {...sheetProps}
      form={form}
      keyPrefix="reviews.editor"
      title={t(isNew ? 'reviews.write' : 'reviews.edit')}
      subtitle={place.name}
      onSave={submitReview}
      onDelete={isNew ? undefined : () => deleteReview({ place_id: place.id })}
    >
      <StarField form={form} name="stars" />
      <ReviewTextField
        form={form}
        name="body"
        label={t('reviews.own')}
        placeholder={t('reviews.editor.placeholder')}
      />
    </EditorSheet>
  );
}
