import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import BottomSheet from '../../../components/modals/BottomSheet';
import RichText from '../../../components/news/reader/RichText';
import { TEXT_SIZES } from '../../../components/news/reader/textSizes';
import SegmentedControl from '../../../components/SegmentedControl';
import { selectTextSize, textSizeChanged } from '../../../redux/slices/reading';

export default function TextSizeSheet({ visible, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const textSize = useSelector(selectTextSize);
  const title = t('news.textSize.title');
  return (
    <BottomSheet visible={visible} title={title} onClose={onClose}>
      <RichText
        variant="article"
        spans={[{ text: t('news.textSize.sample') }]}
      />
      <SegmentedControl
        label={title}
        options={TEXT_SIZES.map(value => ({
          value,
          label: t(`news.textSize.${value}`),
        }))}
        value={textSize}
        onChange={value => dispatch(textSizeChanged(value))}
      />
    </BottomSheet>
  );
}
