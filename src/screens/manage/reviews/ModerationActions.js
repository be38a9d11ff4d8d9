import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useDismissReportsMutation,
  useSetReviewHiddenMutation,
} from '../../../api/moderation';
import { useSaveReplyMutation } from '../../../api/reviews';
import Button from '../../../components/Button';
import { showToast } from '../../../utils/toast';
import ConfirmButton from '../kit/ConfirmButton';

export default function ModerationActions({ review }) {
  const { t } = useTranslation();
  const [setReviewHidden, visibilityRequest] = useSetReviewHiddenMutation();
  const [dismissReports, dismissRequest] = useDismissReportsMutation();
  const [saveReply] = useSaveReplyMutation();
  const reportCount = review.hidden ? 0 : review.report_reasons.length;
  const buttonProps = {
    compact: true,
    kind: 'secondary',
    style: styles.button,
  };

  async function announceSuccess(request, messageKey) {
    const { error } = await request;
    if (!error) {
      showToast('ok', t(messageKey));
    }
  }

  const hideReview = () =>
    announceSuccess(
      setReviewHidden({ ...review, hidden: true }),
      'moderation.hidden',
    );
  const restoreReview = () =>
    announceSuccess(
      setReviewHidden({ ...review, hidden: false }),
      'moderation.restored',
    );
  const keepReview = () =>
    announceSuccess(dismissReports(review), 'moderation.dismissed');
  const deleteReply = () =>
    announceSuccess(
      saveReply({ ...review, owner_reply: null }),
      'reviews.reply.deleted',
    );

  return (
    <View style={styles.actions}>
      {reportCount > 0 && (
        <Button
          {...buttonProps}
          label={t('moderation.dismiss', { count: reportCount })}
          busy={dismissRequest.isLoading}
          onPress={keepReview}
        />
      )}
      {Boolean(review.owner_reply) && (
        <ConfirmButton
          {...buttonProps}
          label={t('reviews.reply.delete')}
          title={t('reviews.reply.deleteTitle')}
          message={t('reviews.reply.deleteMessage')}
          onConfirm={deleteReply}
        />
      )}
      {review.hidden ? (
        <Button
          {...buttonProps}
          kind="tonal"
          icon="eye-outline"
          label={t('moderation.restore')}
          busy={visibilityRequest.isLoading}
          onPress={restoreReview}
        />
      ) : (
        <ConfirmButton
          {...buttonProps}
          kind={reportCount > 0 ? 'danger' : 'secondary'}
          icon="eye-off-outline"
          label={t('moderation.hide')}
          title={t('moderation.hideTitle')}
          message={t('moderation.hideMessage')}
          confirmLabel={t('moderation.hideConfirm')}
          onConfirm={hideReview}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
  },
  button: { minWidth: 104 },
});
