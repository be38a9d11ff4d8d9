import {
  CardStyleInterpolators,
  createStackNavigator,
} from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import Screen from '../components/layout/Screen';
import { DirectionsProvider } from '../components/places/Directions';
import ErrorBoundary from '../components/states/ErrorBoundary';
import { FADE_MS, interpolateRange, useReducedMotion } from '../styles/motion';

const Stack = createStackNavigator();

const createTransitionSpec = duration => {
  const spec = { animation: 'timing', config: { duration } };
  return { open: spec, close: spec };
};

const SLIDE = {
  transitionSpec: createTransitionSpec(240),
  cardStyleInterpolator: ({ current: { progress }, layouts }) => ({
    cardStyle: {
      opacity: interpolateRange(progress, 0.4, 1),
      transform: [
        { translateX: interpolateRange(progress, layouts.screen.width, 0) },
      ],
    },
  }),
};

const FADE = {
  transitionSpec: createTransitionSpec(FADE_MS),
  cardStyleInterpolator: CardStyleInterpolators.forFadeFromCenter,
};

// Routes are identified by `params.id`, so a double tap pushes only one.
// `usePushScreen` adds `sourceKey`.
const getScreenId = ({ params }) =>
  params?.sourceKey ? `${params.id}:${params.sourceKey}` : params?.id;

const renderScreenLayout = ({ children }) => (
  <ErrorBoundary Layout={Screen}>
    <DirectionsProvider>{children}</DirectionsProvider>
  </ErrorBoundary>
);

/** A stack navigator over `screens`. Each screen renders its own header. */
export default function ScreenStack({ screens }) {
  const transition = useReducedMotion() ? FADE : SLIDE;
  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        animation: 'slide_from_right',
        cardStyle: styles.card,
        ...transition,
      }}
    >
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          getId={getScreenId}
        />
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
