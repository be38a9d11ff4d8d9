import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import GradientOverlay from '../../../components/GradientOverlay';
import IconButton from '../../../components/IconButton';
import ThemedText from '../../../components/ThemedText';
import { useTheme } from '../../../styles/theme';

export default function ProfileCard({ profile }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <Card padded style={styles.card}>
      <GradientOverlay horizontal colors={[colors.brandLight, colors.brand]} />
      <Avatar
        name={profile.display_name ?? '?'}
        path={profile.avatar_url}
        size={60}
        tone="onCover"
      />
      <View style={styles.text}>
        <ThemedText variant="headline" color="onBrand" lines={2}>
          {profile.display_name ?? t('profile.addName')}
        </ThemedText>
        <ThemedText variant="meta" color="onBrand" lines={1}>
          {profile.email}
        </ThemedText>
      </View>
      <IconButton
        kind="round"
        icon="pencil-outline"
        label={t('profile.edit.title')}
        onPress={() => navigation.navigate('EditProfile')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
