import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { REPORT_REASONS } from '@civar/domain/schemas/review';
import { useBlockMemberMutation } from '../../../api/blocks';
import { useReportReviewMutation } from '../../../api/moderation';
import Button from '../../../components/Button';
import RadioGroup from '../../../components/form/RadioGroup';
import RadioOption from '../../../components/form/RadioOption';
import TextLink from '../../../components/TextLink';
import { showToast } from '../../../utils/toast';
import { getAuthorName } from '../../../components/reviews/authorName';
import InlineConfirmSheet from './InlineConfirmSheet';

/** Reports `review` or blocks its author. */
export default function ReportSheet({ review, visible, onClose }) {
  const { t } = useTranslation();
  const [reportReview, reportRequest] = useReportReviewMutation();
  const [blockMember, blockRequest] = useBlockMemberMutation();
  const [reason, setReason] = useState(null);
  const [isConfirmingBlock, setConfirmingBlock] = useState(false);
  const name = getAuthorName(review.author, t);

  async function sendReport() {
    const { error } = await reportReview({ id: review.id, reason });
    if (!error) {
      showToast('ok', t('reviews.report.sent'), t('reviews.report.sentHint'));
      onClose();
    }
  }

  async function blockAuthor() {
    const { error } = await blockMember(review.user_id);
    if (!error) {
      showToast('ok', t('blocks.blocked', { name }));
      onClose();
    }
  }

  const blockConfirmation = {
    title: t('blocks.confirmTitle', { name }),
    message: t('blocks.confirmMessage'),
    confirmLabel: t('blocks.confirm'),
    busy: blockRequest.isLoading,
    onConfirm: blockAuthor,
  };

  return (
    <InlineConfirmSheet
      visible={visible}
      title={t('reviews.report.title')}
      subtitle={t('reviews.report.hint', { name })}
      confirmation={isConfirmingBlock && blockConfirmation}
      onCancel={() => setConfirmingBlock(false)}
      onClose={onClose}
    >
      <RadioGroup label={t('reviews.report.reason')}>
        {REPORT_REASONS.map(option => (
          <RadioOption
            key={option}
            label={t(`reviews.report.reasons.${option}`)}
            selected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </RadioGroup>
      <Button
        label={t('reviews.report.send')}
        disabled={!reason}
        busy={reportRequest.isLoading}
        onPress={sendReport}
      />
      <TextLink
        icon="account-cancel-outline"
        label={t('blocks.block')}
        onPress={() => setConfirmingBlock(true)}
      />
    </InlineConfirmSheet>
  );
}
