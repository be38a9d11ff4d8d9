import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectOnline } from '../api/api';
import { useMeQuery, useSaveLanguageMutation } from '../api/me';
import { useProfile } from './useProfile';

/**
 * Refetches the profile on resume and reconnect, so that role changes arrive,
 * and saves the interface language to it.
 */
export function useProfileSync() {
  const [saveLanguage] = useSaveLanguageMutation();
  const profile = useProfile();
  const isOnline = useSelector(selectOnline);
  const { language } = useTranslation().i18n;
  const isLanguageStale = Boolean(profile) && profile.language !== language;

  useMeQuery(undefined, { skip: !profile });
  useEffect(() => {
    if (isOnline && isLanguageStale) {
      saveLanguage(language);
    }
  }, [saveLanguage, isOnline, isLanguageStale, language]);
}
