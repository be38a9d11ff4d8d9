import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../styles/metrics';
import { createThemedStyles } from '../styles/theme';
import Touchable from './Touchable';

/** Renders a divider between its children. */
export function DividedList({ children }) {
  const styles = useStyles();
  return Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <View style={styles.divider} />}
      {child}
    </Fragment>
  ));
}

/**
 * A card, pressable if `onPress` is set. `outlined` replaces the shadow with a
 * border; `divided` renders dividers between the children.
 */
export default function Card({
  padded,
  outlined,
  divided,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      {...props}
      style={[
        styles.card,
        styles.first,
        styles.last,
        outlined ? styles.outlined : styles.raised,
        padded && styles.padded,
        style,
      ]}
    >
      {divided ? <DividedList>{children}</DividedList> : children}
    </Container>
  );
}

/** Item `index` of `count` in a virtualised list styled as a single card. */
export function CardListItem({ index, count, children }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.card,
        index === 0 ? styles.first : styles.divider,
        index === count - 1 && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    card: { overflow: 'hidden', backgroundColor: colors.surface },
    raised: { boxShadow: `0 2px 10px ${colors.shadow}` },
    outlined: { borderWidth: 1, borderColor: colors.line },
    padded: { padding: 16, gap: 12 },
    first: {
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
    },
    divider: { borderTopWidth: 1, borderColor: colors.line },
    last: {
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
    },
  }),
);
