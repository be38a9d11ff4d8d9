import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getCategoryName } from '@civar/domain/format/categories';
import Card from '../../components/Card';
import Section from '../../components/layout/Section';
import Touchable from '../../components/Touchable';
import IconTile from '../../components/IconTile';
import ThemedText from '../../components/ThemedText';
import { openTab } from '../../navigation/openTab';
import { CATEGORY_ICONS, getCategoryRoute } from '../../utils/categories';

const MAX_SHORTCUTS = 7;

function Shortcut({ label, onPress, ...tileProps }) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.shortcut}>
      <IconTile {...tileProps} size={52} />
      <ThemedText variant="badge" center lines={2} maxFontSizeMultiplier={1.15}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

export default function CategoryGrid({ categories }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('home.aroundTown')}>
      <Card style={styles.grid}>
        {categories.slice(0, MAX_SHORTCUTS).map(category => (
          <Shortcut
            key={category.id}
            {...CATEGORY_ICONS[category.kind]}
            label={getCategoryName(category, t, 'short')}
            onPress={() => navigation.navigate(...getCategoryRoute(category))}
          />
        ))}
        <Shortcut
          icon="view-grid"
          tone="muted"
          label={t('home.all')}
          onPress={() => openTab(navigation, 'Guide')}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 8 },
  shortcut: { width: '25%', alignItems: 'center', gap: 8, paddingVertical: 8 },
});
