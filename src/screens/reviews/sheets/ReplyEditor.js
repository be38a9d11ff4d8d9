import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { replyFormSchema } from '@civar/domain/schemas/review';
import { useSaveReplyMutation } from '../../../api/reviews';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import ThemedText from '../../../components/ThemedText';
import { getAuthorName } from '../../../components/reviews/authorName';
import StarRating from '../../../components/reviews/StarRating';
import EditorSheet from './EditorSheet';
import ReviewTextField from './ReviewTextField';

export default function ReplyEditor({ review, ...sheetProps }) {
  const { t } = useTranslation();
  const [saveReply] = useSaveReplyMutation();
  const [isNew] = useState(!review.owner_reply);
  const form = useSchemaForm(replyFormSchema, {
    owner_reply: review.owner_reply ?? '',
  });
  const deleteReply = () => saveReply({ ...review, owner_reply: null });
  return (
    <EditorSheet
      {...sheetProps}
      form={form}
      keyPrefix="reviews.reply"
      title={t(isNew ? 'reviews.reply.write' : 'reviews.reply.edit')}
      subtitle={getAuthorName(review.author, t)}
      onSave={values => saveReply({ ...review, ...values })}
      onDelete={isNew ? undefined : deleteReply}
    >
      <StarRating value={review.stars} />
      {Boolean(review.body) && (
        <ThemedText color="muted" lines={4}>
          {review.body}
        </ThemedText>
      )}
      <ReviewTextField
        form={form}
        name="owner_reply"
        label={t('reviews.reply.label')}
        hint={t('reviews.reply.hint')}
      />
    </EditorSheet>
  );
}
