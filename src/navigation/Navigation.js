import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useDevice } from '../device/DeviceContext';
import { useOpenNotification } from '../notifications/useOpenNotification';
import { useTheme } from '../styles/theme';
import { FONTS } from '../styles/typography';
import { openLink } from './openLink';
import { SCREENS } from './screens';
import ScreenStack from './ScreenStack';
import Tabs from './Tabs';

const ROOT_SCREENS = { Tabs, ...SCREENS };

const getFont = name => ({ ...FONTS[name], fontWeight: 'normal' });

const createNavigationTheme = ({ colors, dark }) => ({
  dark,
  colors: {
    primary: colors.link,
    background: colors.bg,
    card: colors.surface,
    text: colors.ink,
    border: colors.line,
    notification: colors.signFill,
  },
  fonts: {
    regular: getFont('regular'),
    medium: getFont('bold'),
    bold: getFont('bold'),
    heavy: getFont('black'),
  },
});

export default function Navigation() {
  const { links, notifier } = useDevice();
  const theme = useTheme();
  const navigation = useNavigationContainerRef();
  const [ready, setReady] = useState(false);
  const openNotification = useOpenNotification(navigation);

  useEffect(() => {
    if (ready) {
      const handleLink = url => openLink(navigation, url);
      links.getInitialUrl().then(handleLink);
      return links.subscribe(handleLink);
    }
  }, [ready, links, navigation]);

  useEffect(() => {
    if (ready) {
      return notifier.subscribeToPresses(openNotification);
    }
  }, [ready, notifier, openNotification]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={useMemo(() => createNavigationTheme(theme), [theme])}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <ScreenStack screens={ROOT_SCREENS} />
    </NavigationContainer>
  );
}
