import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createDates } from '@civar/domain/format/dates';
import { useArea } from './useArea';
import { useNow } from './useNow';

const DatesContext = createContext(null);

/** Subscribes to the clock, area and language once, instead of once per row. */
export function DatesProvider({ children }) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const area = useArea();
  const now = useNow();
  const dates = useMemo(
    () => area && createDates({ t, language, area, now }),
    [t, language, area, now],
  );
  return <DatesContext value={dates}>{children}</DatesContext>;
}

/** Returns date formatters for the area's time zone. Use inside `QueryView`. */
export const useDates = () => useContext(DatesContext);
