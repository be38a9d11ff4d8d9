import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectOnline } from '../api/api';
import { saveLanguage, useMeQuery } from '../api/me';
import { useProfile } from './useProfile';

/**
 * Refetches the profile on resume and reconnect, so that role changes arrive,
 * and saves the interface language to it.
 */
export function useProfileSync() {
  const dispatch = useDispatch();
  const profile = useProfile();
  const isOnline = useSelector(selectOnline);
  const { language } = useTranslation().i18n;
  const isLanguageStale = Boolean(profile) && profile.language !== language;

  useMeQuery(undefined, { skip: !profile });
  useEffect(() => {
    if (isOnline && isLanguageStale) {
      dispatch(saveLanguage(language));
    }
  }, [dispatch, isOnline, isLanguageStale, language]);
}
