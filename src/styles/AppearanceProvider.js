import { useEffect, useState, useSyncExternalStore } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo, StatusBar } from 'react-native';
import { useSelector } from 'react-redux';
import { useDevice } from '../device/DeviceContext';
import i18n, { resolveLanguage } from '../i18n';
import { ReducedMotionContext } from './motion';
import { THEMES, ThemeContext } from './theme';

function useSystemReducedMotion() {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setReduced,
    );
    return () => subscription.remove();
  }, []);
  return reduced;
}

/** Provides theme, language and reduced motion from preferences or the system. */
export default function AppearanceProvider({ children }) {
  const { system } = useDevice();
  const systemScheme = useSyncExternalStore(system.subscribe, system.getScheme);
  const systemTag = useSyncExternalStore(system.subscribe, system.getLanguage);
  const preferredScheme = useSelector(state => state.prefs.theme);
  const scheme = preferredScheme ?? systemScheme;
  const language =
    useSelector(state => state.prefs.language) ?? resolveLanguage(systemTag);
  const reducedMotion = useSystemReducedMotion();
  const [translated, setTranslated] = useState(false);

  useEffect(() => {
    i18n.changeLanguage(language);
    setTranslated(true);
  }, [language]);

  useEffect(() => {
    system.overrideScheme(preferredScheme);
  }, [system, preferredScheme]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={THEMES[scheme]}>
        <ReducedMotionContext value={reducedMotion}>
          <StatusBar
            barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
          />
          {translated && children}
        </ReducedMotionContext>
      </ThemeContext>
    </I18nextProvider>
  );
}
