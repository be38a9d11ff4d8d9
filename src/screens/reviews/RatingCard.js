import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { SkeletonBlock } from '../../components/states/skeletons';
import TextLink from '../../components/TextLink';
import ThemedText from '../../components/ThemedText';
import { useProfile } from '../../hooks/useProfile';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import RatingSummary from './RatingSummary';
import ReviewEditor from './sheets/ReviewEditor';

function SummaryState({ query, summary }) {
  const { t } = useTranslation();
  if (summary?.rating_count > 0) {
    return <RatingSummary summary={summary} />;
  }
  if (query.currentData) {
    return (
      <ThemedText color="muted" center>
        {t('reviews.empty')}
      </ThemedText>
    );
  }
  if (!query.isError) {
    return <SkeletonBlock height={96} />;
  }
  if (query.error.status === 'offline') {
    return (
      <ThemedText color="muted" center>
        {t('reviews.offline')}
      </ThemedText>
    );
  }
  return (
    <>
      <ThemedText color="muted" center>
        {t('reviews.failed')}
      </ThemedText>
      <TextLink
        icon="refresh"
        label={t('common.retry')}
        onPress={() => query.refetch()}
      />
    </>
  );
}

function WriteButton({ hasReview, busy, onPress }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const requireSignIn = useRequireSignIn();
  const memberLabelKey = hasReview ? 'reviews.edit' : 'reviews.write';
  return (
    <Button
      compact
      kind="tonal"
      icon="pencil-outline"
      label={t(profile ? memberLabelKey : 'reviews.signIn')}
      busy={busy}
      onPress={() => requireSignIn(onPress)}
    />
  );
}

/**
 * The rating breakdown and the review editor with its button. `reviews` comes
 * from `usePlaceReviews` and `editor` from `useSheet`.
 */
export default function RatingCard({ place, reviews, editor, style }) {
  const { t } = useTranslation();
  const { query, summary, ownReview, isOwner, isStatusPending } = reviews;
  // An editor opened before the status loads would overwrite an existing review.
  const canEdit = !isStatusPending && (!isOwner || Boolean(ownReview));
  return (
    <Card padded style={style}>
      <SummaryState query={query} summary={summary} />
      {isOwner ? (
        <ThemedText variant="meta" color="muted" center>
          {t('reviews.ownPlace')}
        </ThemedText>
      ) : (
        <WriteButton
          hasReview={Boolean(ownReview)}
          busy={editor.props.visible && isStatusPending}
          onPress={editor.open}
        />
      )}
      {editor.hasOpened && canEdit && (
        <ReviewEditor
          key={editor.key}
          place={place}
          review={ownReview}
          {...editor.props}
        />
      )}
    </Card>
  );
}
