import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isInterested } from '@civar/domain/events';
import Screen from '../../components/layout/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import { openTab } from '../../navigation/openTab';
import MemberEventList from './MemberEventList';

export default function MyEventsScreen({ navigation }) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState('upcoming');
  return (
    <Screen
      title={t('events.mine.title')}
      toolbar={
        <SegmentedControl
          label={t('events.mine.title')}
          options={['upcoming', 'past'].map(value => ({
            value,
            label: t(`events.${value}`),
          }))}
          value={period}
          onChange={setPeriod}
        />
      }
    >
      <MemberEventList
        key={period}
        predicate={isInterested}
        filters={{ past: period === 'past' }}
        empty={{
          title: t(`events.mine.empty.${period}`),
          hint: t('events.mine.emptyHint'),
          action: {
            label: t('events.mine.browse'),
            onPress: () => openTab(navigation, 'Events'),
          },
        }}
      />
    </Screen>
  );
}
