import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getCategoryName } from '@civar/domain/format/categories';
import { joinWithDot } from '@civar/domain/format/text';
import {
  useManagedCategoriesQuery,
  useReorderCategoriesMutation,
} from '../../../api/manage/categories';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import Screen from '../../../components/layout/Screen';
import { ScreenScroll } from '../../../components/layout/scrollViews';
import ListRow from '../../../components/ListRow';
import QueryView from '../../../components/states/QueryView';
import { CATEGORY_ICONS } from '../../../utils/categories';
import ReorderButtons from '../kit/ReorderButtons';

function CategoryRow({ categories, index, onPress }) {
  const { t } = useTranslation();
  const [reorderCategories] = useReorderCategoriesMutation();
  const category = categories[index];
  const name = getCategoryName(category, t);
  return (
    <View style={styles.row}>
      <ListRow
        leading={<IconTile {...CATEGORY_ICONS[category.kind]} size={40} />}
        title={name}
        titleVariant="strong"
        hint={joinWithDot(
          t('guide.places', { count: category.place_count }),
          category.reviews_enabled && t('manageCategories.reviewsOn'),
        )}
        chevron={false}
        onPress={onPress}
        style={styles.details}
      />
      <ReorderButtons
        items={categories}
        index={index}
        label={name}
        onChange={reorderCategories}
      />
    </View>
  );
}

export default function ManagedCategoriesScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useManagedCategoriesQuery();
  const addAction = {
    icon: 'plus',
    label: t('manageCategories.add'),
    onPress: () => navigation.navigate('CategoryEditor'),
  };
  return (
    <Screen title={t('manageCategories.title')} actions={[addAction]}>
      <QueryView
        query={query}
        isEmpty={categories => categories.length === 0}
        empty={{ title: t('manageCategories.empty'), action: addAction }}
      >
        {categories => (
          <ScreenScroll onRefresh={query.refetch}>
            <Card divided>
              {categories.map(({ id }, index) => (
                <CategoryRow
                  key={id}
                  categories={categories}
                  index={index}
                  onPress={() => navigation.navigate('CategoryEditor', { id })}
                />
              ))}
            </Card>
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  details: { flex: 1, paddingLeft: 12, paddingRight: 0 },
});
