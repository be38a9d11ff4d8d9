import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHomeQuery } from '../../api/home';
import Screen from '../../components/layout/Screen';
import { ScreenScroll } from '../../components/layout/scrollViews';
import QueryView from '../../components/states/QueryView';
import { CardsSkeleton } from '../../components/states/skeletons';
import { useSearchAction } from '../../navigation/useSearchAction';
import { CARD_GAP } from '../../styles/metrics';
import CategoryCard from './CategoryCard';

export default function GuideScreen({ navigation }) {
  const { t } = useTranslation();
  const home = useHomeQuery();
  const savedAction = {
    icon: 'bookmark-outline',
    label: t('saved.title'),
    onPress: () => navigation.navigate('SavedPlaces'),
  };

  return (
    <Screen title={t('tabs.guide')} actions={[savedAction, useSearchAction()]}>
      <QueryView
        query={home}
        skeleton={<CardsSkeleton height={100} />}
        isEmpty={({ categories }) => categories.length === 0}
        empty={{ title: t('guide.noCategories'), hint: t('guide.emptyHint') }}
      >
        {({ categories }) => (
          <ScreenScroll onRefresh={home.refetch}>
            <View style={styles.grid}>
              {categories.map((category, index) => (
                <CategoryCard
                  key={category.id}
                  category={category}
                  wide={index % 2 === 0 && index === categories.length - 1}
                />
              ))}
            </View>
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
});
