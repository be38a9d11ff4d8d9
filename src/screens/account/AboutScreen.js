import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectHome } from '../../api/home';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Screen from '../../components/layout/Screen';
import { ScreenScroll } from '../../components/layout/scrollViews';
import ThemedText from '../../components/ThemedText';
import { useLinks } from '../../hooks/useLinks';
import ProfileGroup from './profile/ProfileGroup';
import ProfileRow from './profile/ProfileRow';
import Wordmark from './Wordmark';

const CREDITS = {
  osm: {
    title: 'OpenStreetMap',
    icon: 'map-marker-outline',
    url: 'https://www.openstreetmap.org/copyright',
  },
  mapbox: {
    title: 'Mapbox',
    icon: 'map-outline',
    url: 'https://www.mapbox.com/about/maps',
  },
  lato: {
    title: 'Lato',
    icon: 'format-font',
    url: 'https://www.latofonts.com',
  },
  icons: {
    title: 'Material Design Icons',
    icon: 'shape-outline',
    url: 'https://pictogrammers.com/library/mdi',
  },
};

function ExternalLinkRow({ url, ...rowProps }) {
  const { open } = useLinks();
  return (
    <ProfileRow
      {...rowProps}
      role="link"
      chevron={false}
      trailing={<Icon name="open-in-new" size={18} color="muted" />}
      onPress={() => open(url)}
    />
  );
}

export default function AboutScreen({ navigation }) {
  const { t } = useTranslation();
  const contactEmail = useSelector(state => selectHome(state)?.contact_email);
  return (
    <Screen title={t('about.title')}>
      <ScreenScroll>
        <Card padded>
          <Wordmark />
          <ThemedText color="muted" center>
            {t('about.summary')}
          </ThemedText>
        </Card>
        <ProfileGroup>
          {Boolean(contactEmail) && (
            <ExternalLinkRow
              icon="email-outline"
              title={t('about.contact')}
              hint={contactEmail}
              url={`mailto:${contactEmail}`}
            />
          )}
          <ProfileRow
            icon="shield-lock-outline"
            title={t('about.privacy')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </ProfileGroup>
        <ProfileGroup title={t('about.credits.title')}>
          {Object.entries(CREDITS).map(([key, credit]) => (
            <ExternalLinkRow
              key={key}
              {...credit}
              hint={t(`about.credits.${key}`)}
            />
          ))}
        </ProfileGroup>
      </ScreenScroll>
    </Screen>
  );
}
