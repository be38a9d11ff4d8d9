import { useTranslation } from 'react-i18next';
import Screen from '../../components/layout/Screen';
import { ScreenScroll } from '../../components/layout/scrollViews';
import RoleGate from '../../components/RoleGate';
import EmptyState from '../../components/states/EmptyState';

function ForbiddenScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('manage.title')}>
      <ScreenScroll>
        <EmptyState
          title={t('manage.forbidden')}
          hint={t('manage.forbiddenHint')}
          action={{
            label: t('states.goBack'),
            onPress: () => navigation.popToTop(),
          }}
        />
      </ScreenScroll>
    </Screen>
  );
}

const restrictScreen = (minimumRole, Component) =>
  function RestrictedScreen(props) {
    return (
      <RoleGate
        minimumRole={minimumRole}
        fallback={<ForbiddenScreen {...props} />}
      >
        <Component {...props} />
      </RoleGate>
    );
  };

/** Wraps each of `screens` so that it unmounts when `minimumRole` is lost. */
export const restrictScreens = (minimumRole, screens) =>
  Object.fromEntries(
    Object.entries(screens).map(([name, Component]) => [
      name,
      restrictScreen(minimumRole, Component),
    ]),
  );
