import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import Section from '../../components/layout/Section';
import ArticleRow from '../../components/news/ArticleRow';
import LeadArticle from '../../components/news/LeadArticle';
import { openTab } from '../../navigation/openTab';

export default function LatestNews({ articles = [] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [lead, ...others] = articles;
  if (!lead) {
    return null;
  }
  return (
    <Section
      title={t('news.latestNews')}
      onSeeAll={() => openTab(navigation, 'News', { screen: 'NewsList' })}
    >
      <Card divided>
        <LeadArticle compact article={lead} />
        {others.map(article => (
          <ArticleRow key={article.id} article={article} />
        ))}
      </Card>
    </Section>
  );
}
