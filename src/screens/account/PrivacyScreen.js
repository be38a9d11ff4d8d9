import { useTranslation } from 'react-i18next';
import { PRIVACY_NOTICE } from '@civar/domain/privacy';
import Screen from '../../components/layout/Screen';
import { ScreenScroll } from '../../components/layout/scrollViews';
import Section from '../../components/layout/Section';
import ThemedText from '../../components/ThemedText';

export default function PrivacyScreen() {
  const { i18n } = useTranslation();
  const { title, sections } = PRIVACY_NOTICE[i18n.language];
  return (
    <Screen white title={title}>
      <ScreenScroll tabIndex={0}>
        {sections.map(({ heading, body }) => (
          <Section key={heading} title={heading}>
            <ThemedText selectable>{body}</ThemedText>
          </Section>
        ))}
      </ScreenScroll>
    </Screen>
  );
}
