import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { extractPlainText } from '@civar/domain/articles';
import { getCategoryName } from '@civar/domain/format/categories';
import { joinWithDot } from '@civar/domain/format/text';
import { formatPhone } from '@civar/domain/phone';
import { useAllAuthorsQuery } from '../../../../api/manage/news';
import { useDates } from '../../../../hooks/useDates';
import { selectCardsById, selectCategories } from '../../../../redux/guide';

/** Returns the display text of a form field's `value`, or a falsy value if empty. */
export function useFieldText(field, value) {
  const { t } = useTranslation();
  const { formatDay, formatTime, getDay } = useDates();
  const cardsById = useSelector(selectCardsById);
  const categories = useSelector(selectCategories);
  const { data: authors = [] } = useAllAuthorsQuery(undefined, {
    skip: field !== 'author_id',
  });
  const findRecord = records => records.find(({ id }) => id === value);

  if (typeof value === 'boolean') {
    return t(value ? 'manage.conflict.on' : 'manage.conflict.off');
  }
  if (!value) {
    return null;
  }
  switch (field) {
    case 'starts_at':
    case 'ends_at':
    case 'published_at':
      return joinWithDot(
        formatDay(getDay(value), 'shortWithYear'),
        formatTime(value),
      );
    case 'place_id':
    case 'place_ids':
    case 'pharmacy_place_id':
      return [value]
        .flat()
        .flatMap(id => cardsById.get(id)?.name ?? [])
        .join(', ');
    case 'category_id':
      return (
        findRecord(categories) && getCategoryName(findRecord(categories), t)
      );
    case 'author_id':
      return findRecord(authors)?.name;
    case 'kind':
      return t(`categories.${value}.one`);
    case 'type':
      return t(`manageArticles.${value}.title`);
    case 'body':
      return extractPlainText(value);
    case 'phone':
      return formatPhone(value);
    default:
      return value;
  }
}
