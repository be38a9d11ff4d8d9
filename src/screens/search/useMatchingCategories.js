import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { getCategoryName } from '@civar/domain/format/categories';
import { LANGUAGES } from '@civar/domain/schemas/account';
import { toNeedles, toSearchText } from '@civar/domain/search';
import { hasAllWords } from '@civar/domain/text';
import { selectCategories } from '../../redux/guide';

const NAME_FORMS = ['name', 'short', 'one'];

/** Returns the categories whose name matches `terms` in either language. */
export function useMatchingCategories(terms) {
  const { i18n } = useTranslation();
  const categories = useSelector(selectCategories);
  const listNames = category =>
    LANGUAGES.flatMap(language =>
      NAME_FORMS.map(form =>
        getCategoryName(category, i18n.getFixedT(language), form),
      ),
    );
  const isMatch = name =>
    terms.length > 0 && hasAllWords(toSearchText(name), toNeedles(terms, true));
  return categories.filter(category => listNames(category).some(isMatch));
}
