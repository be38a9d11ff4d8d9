import { usePushScreen } from '../../navigation/usePushScreen';

/** Returns a handler that opens `card`, which is shown until the body loads. */
export function useOpenArticle(card) {
  const pushScreen = usePushScreen();
  return () => pushScreen('Article', { id: card.id, card });
}
