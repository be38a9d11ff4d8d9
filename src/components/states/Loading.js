import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useAnimatedValue } from '../../hooks/useAnimation';
import { CARD_GAP, GUTTER } from '../../styles/metrics';
import { createTiming, useReducedMotion } from '../../styles/motion';
import { createThemedStyles } from '../../styles/theme';
import Spinner from './Spinner';

const SHIMMER_MS = 1200;
const SPINNER_DELAY_MS = 1500;

/** Animates the skeleton `children` and adds a spinner after SPINNER_DELAY_MS. */
export default function Loading({ children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useAnimatedValue(1);
  const reduced = useReducedMotion();
  const [slow, setSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SPINNER_DELAY_MS);
    const shimmer = Animated.loop(
      Animated.sequence(
        [0.5, 1].map(to => createTiming(opacity, to, SHIMMER_MS / 2)),
      ),
    );
    if (!reduced) {
      shimmer.start();
    }
    return () => {
      clearTimeout(timer);
      shimmer.stop();
    };
  }, [opacity, reduced]);

  return (
    <View style={styles.frame}>
      <Animated.View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        style={[styles.skeleton, { opacity }]}
      >
        {children}
      </Animated.View>
      {slow && (
        <View aria-hidden style={styles.spinner}>
          <Spinner size="large" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    frame: { flex: 1, overflow: 'hidden' },
    skeleton: { gap: CARD_GAP, padding: GUTTER },
    spinner: {
      position: 'absolute',
      top: '38%',
      alignSelf: 'center',
      padding: 16,
      borderRadius: 40,
      backgroundColor: colors.surface,
      boxShadow: `0 2px 16px ${colors.line}`,
    },
  }),
);
