import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Icon from '../../../components/Icon';
import { useDirections } from '../../../components/places/Directions';
import Touchable from '../../../components/Touchable';
import ThemedText from '../../../components/ThemedText';
import { usePopStyle } from '../../../hooks/useAnimation';
import { useLinks } from '../../../hooks/useLinks';
import { placeSaveToggled } from '../../../redux/slices/prefs';
import { RADIUS } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';

function Action({ icon, label, primary, on, onPress }) {
  const styles = useStyles();
  const pop = usePopStyle(on);
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.action, on && styles.on, primary && styles.primary]}
    >
      <Animated.View style={pop}>
        <Icon name={icon} color={primary ? 'onBrand' : 'link'} />
      </Animated.View>
      <ThemedText
        variant="meta"
        font="bold"
        color={primary ? 'onBrand' : 'ink'}
        center
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </ThemedText>
    </Touchable>
  );
}

export default function Actions({ place }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const { call, sharePlace } = useLinks();
  const openDirections = useDirections();
  const saved = useSelector(state =>
    state.prefs.savedPlaceIds.includes(place.id),
  );

  return (
    <View style={styles.actions}>
      {place.phone && (
        <Action
          icon="phone"
          label={t('place.call')}
          onPress={() => call(place.phone)}
        />
      )}
      <Action
        primary
        icon="directions"
        label={t('place.directions')}
        onPress={() => openDirections(place)}
      />
      <Action
        on={saved}
        icon={saved ? 'bookmark' : 'bookmark-outline'}
        label={t(saved ? 'place.saved' : 'place.save')}
        onPress={() => dispatch(placeSaveToggled(place.id))}
      />
      <Action
        icon="share-variant-outline"
        label={t('common.share')}
        onPress={() => sharePlace(place)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    actions: { flexDirection: 'row', gap: 8 },
    action: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 4,
      minHeight: 64,
      borderRadius: RADIUS.control,
      borderWidth: 1,
      borderColor: colors.line,
    },
    on: { borderColor: colors.brand, backgroundColor: colors.tint },
    primary: { borderColor: colors.action, backgroundColor: colors.action },
  }),
);
