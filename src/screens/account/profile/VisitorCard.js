import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ThemedText from '../../../components/ThemedText';
import TownBackground from '../TownBackground';

export default function VisitorCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <View style={styles.cover}>
        <TownBackground />
      </View>
      <View style={styles.body}>
        <ThemedText variant="section" heading={2}>
          {t('profile.visitor.title')}
        </ThemedText>
        <ThemedText color="muted">{t('profile.visitor.hint')}</ThemedText>
        <Button
          compact
          label={t('profile.visitor.action')}
          onPress={() => navigation.navigate('SignIn')}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 2.2, overflow: 'hidden' },
  body: { gap: 4, padding: 16 },
  button: { marginTop: 8 },
});
