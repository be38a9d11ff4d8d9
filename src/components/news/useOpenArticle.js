import { useNavigation } from '@react-navigation/native';

/** Returns a handler that opens `card`, which is shown until the body loads. */
export function useOpenArticle(card) {
  const navigation = useNavigation();
  return () => navigation.navigate('Article', { id: card.id, card });
}
