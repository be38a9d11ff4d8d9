import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { summarizeBody } from '@civar/domain/articles';
import { ARTICLE_TYPES } from '@civar/domain/schemas/article';
import HelperText from '../../../../components/form/HelperText';
import Icon from '../../../../components/Icon';
import ListRow from '../../../../components/ListRow';
import SegmentedControl from '../../../../components/SegmentedControl';
import FormSection from '../../kit/FormSection';

// An excerpt needs only the opening, and parsing a long body would delay the screen.
const EXCERPT_SOURCE_LENGTH = 3000;

/** The title and excerpt from the first step, with their errors, and the type. */
export default function TextSummary({ form: { control } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [title, body] = useWatch({ control, name: ['title', 'body'] });
  const { errors } = useFormState({ control });
  const { field: typeField } = useController({ control, name: 'type' });
  const { excerpt } = useMemo(
    () => summarizeBody(body.slice(0, EXCERPT_SOURCE_LENGTH)),
    [body],
  );

  return (
    <FormSection>
      <ListRow
        title={title || t('manageArticles.untitled')}
        titleVariant="section"
        hint={body ? excerpt : t('manageArticles.noBody')}
        chevron={false}
        trailing={<Icon name="pencil-outline" color="link" />}
        onPress={() => navigation.goBack()}
        flush
      />
      <HelperText error={(errors.title ?? errors.body)?.message} />
      <SegmentedControl
        label={t('news.segments.label')}
        options={ARTICLE_TYPES.map(value => ({
          value,
          label: t(`news.types.${value}`),
        }))}
        value={typeField.value}
        onChange={typeField.onChange}
      />
    </FormSection>
  );
}
