import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getCategoryName } from '@civar/domain/format/categories';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import { CATEGORY_ICONS, getCategoryRoute } from '../../utils/categories';

export default function CategoryLinks({ categories }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (categories.length === 0) {
    return null;
  }
  return (
    <Card divided style={styles.card}>
      {categories.map(category => (
        <ListRow
          key={category.id}
          leading={<IconTile {...CATEGORY_ICONS[category.kind]} size={52} />}
          title={getCategoryName(category, t)}
          hint={t('search.categoryHint', { count: category.place_count })}
          onPress={() => navigation.navigate(...getCategoryRoute(category))}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 8 },
});
