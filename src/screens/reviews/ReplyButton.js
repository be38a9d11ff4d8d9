import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import TextLink from '../../components/TextLink';
import { getAuthorName } from '../../components/reviews/authorName';
import ReplyEditor from './sheets/ReplyEditor';
import { useSheet } from './sheets/useSheet';

export default function ReplyButton({ review, onOpen }) {
  const { t } = useTranslation();
  const editor = useSheet();
  const label = t(
    review.owner_reply ? 'reviews.reply.edit' : 'reviews.reply.write',
  );

  function openEditor() {
    onOpen?.();
    editor.open();
  }

  return (
    <>
      <TextLink
        icon="reply-outline"
        label={label}
        name={`${label}: ${getAuthorName(review.author, t)}`}
        onPress={openEditor}
        style={styles.link}
      />
      {editor.hasOpened && (
        <ReplyEditor key={editor.key} review={review} {...editor.props} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginVertical: -8 },
});
