import { useTranslation } from 'react-i18next';
import IconButton from '../../../components/IconButton';

/** Moves `items[index]`, named `label`, and calls `onChange(reorderedItems)`. */
export default function ReorderButtons({ items, index, label, onChange }) {
  const { t } = useTranslation();

  function swapWithIndex(otherIndex) {
    const reorderedItems = [...items];
    reorderedItems[index] = items[otherIndex];
    reorderedItems[otherIndex] = items[index];
    onChange(reorderedItems);
  }

  return (
    <>
      <IconButton
        icon="arrow-up"
        size={20}
        label={t('manage.form.moveUp', { label })}
        disabled={index === 0}
        onPress={() => swapWithIndex(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        size={20}
        label={t('manage.form.moveDown', { label })}
        disabled={index === items.length - 1}
        onPress={() => swapWithIndex(index + 1)}
      />
    </>
  );
}
