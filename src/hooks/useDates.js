import { lruMemoize } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { createDates } from '@civar/domain/format/dates';
import { useArea } from './useArea';
import { useNow } from './useNow';

const getMemoizedDates = lruMemoize((t, language, area, now) =>
  createDates({ t, language, area, now }),
);

/** Returns date formatters for the area's time zone. Use inside `QueryView`. */
export function useDates() {
  const { i18n } = useTranslation();
  return getMemoizedDates(i18n.t, i18n.language, useArea(), useNow());
}
