import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import ThemedText from '../components/ThemedText';
import { TAB_BAR_HEIGHT } from '../styles/metrics';
import { createThemedStyles } from '../styles/theme';

const TABS = {
  HomeTab: { icon: 'home-variant', label: 'tabs.home' },
  GuideTab: { icon: 'compass', label: 'tabs.guide' },
  EventsTab: { icon: 'calendar-month', label: 'tabs.events' },
  NewsTab: { icon: 'newspaper-variant', label: 'tabs.news' },
  ProfileTab: { icon: 'account-circle', label: 'tabs.profile' },
};

// VoiceOver has no trait for the tab role, so it would read plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export default function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles();

  // The tabPress event pops an already focused tab to its first screen.
  function handlePress(route) {
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { icon, label } = TABS[route.name];
        const active = index === state.index;
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            label={t(label)}
            aria-selected={active}
            onPress={() => handlePress(route)}
            style={styles.tab}
          >
            {active && <View style={styles.indicator} />}
            <Icon
              name={active ? icon : `${icon}-outline`}
              size={24}
              color={active ? 'link' : 'muted'}
            />
            <ThemedText
              variant={active ? 'badge' : 'caption'}
              color={active ? 'ink' : 'muted'}
              lines={1}
              maxFontSizeMultiplier={1.15}
            >
              {t(label)}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderColor: colors.line,
      backgroundColor: colors.surface,
    },
    tab: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      height: TAB_BAR_HEIGHT,
    },
    indicator: {
      position: 'absolute',
      top: -1,
      left: 0,
      right: 0,
      height: 4,
      borderBottomLeftRadius: 4,
      borderBottomRightRadius: 4,
      backgroundColor: colors.brand,
    },
  }),
);
