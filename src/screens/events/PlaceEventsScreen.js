import { useTranslation } from 'react-i18next';
import Screen from '../../components/layout/Screen';
import PublicEventList from './PublicEventList';

export default function PlaceEventsScreen({ route }) {
  const { t } = useTranslation();
  const { id, name } = route.params;
  return (
    <Screen title={name}>
      <PublicEventList
        filters={{ placeId: id }}
        empty={{
          title: t('events.empty.upcoming'),
          hint: t('events.empty.upcomingHint'),
        }}
      />
    </Screen>
  );
}
