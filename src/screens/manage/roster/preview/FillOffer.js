import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Card from '../../../../components/Card';
import SwitchRow from '../../../../components/form/SwitchRow';
import BottomSheet from '../../../../components/modals/BottomSheet';
import TextLink from '../../../../components/TextLink';
import ThemedText from '../../../../components/ThemedText';
import { selectCardsById } from '../../../../redux/guide';
import { CARD_GAP } from '../../../../styles/metrics';
import { formatContact } from '../formatting';

const PAGE_SIZE = 50;

/** Offers to save `fills`: roster details that their pharmacies have no value for. */
export default function FillOffer({ fills, value, onChange }) {
  const { t } = useTranslation();
  const cardsById = useSelector(selectCardsById);
  const [isOpen, setOpen] = useState(false);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const nextPageCount = Math.min(PAGE_SIZE, fills.length - visibleCount);

  return (
    <>
      <Card divided style={styles.card}>
        <SwitchRow
          title={t('roster.fills.title')}
          hint={t('roster.fills.hint', { count: fills.length })}
          value={value}
          onChange={onChange}
        />
        <TextLink
          more
          label={t('roster.fills.show')}
          onPress={() => setOpen(true)}
        />
      </Card>
      <BottomSheet
        visible={isOpen}
        title={t('roster.fills.title')}
        subtitle={t('roster.fills.subtitle')}
        onClose={() => setOpen(false)}
      >
        {fills.slice(0, visibleCount).map(fill => (
          <View key={fill.pharmacy_place_id}>
            <ThemedText variant="title">
              {cardsById.get(fill.pharmacy_place_id)?.name}
            </ThemedText>
            <ThemedText variant="meta" color="muted">
              {formatContact(fill)}
            </ThemedText>
          </View>
        ))}
        {nextPageCount > 0 && (
          <TextLink
            label={t('duty.showMore', { count: nextPageCount })}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: CARD_GAP },
});
