import { lruMemoize } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { describeStatus } from '@civar/domain/format/status';
import { createPlaceStatusGetter } from '@civar/domain/status';
import i18n from '../i18n';
import { selectShifts } from '../redux/guide';
import { useDates } from './useDates';

const getMemoizedStatusGetter = lruMemoize(createPlaceStatusGetter);

/** Returns a function that maps a place to its current status. */
export function useStatusGetter() {
  const { now, area } = useDates();
  return getMemoizedStatusGetter(now, area, useSelector(selectShifts));
}

/** Returns `{tone, label}`, or null if the hours of `place` are unknown. */
export function useStatusLabel(place) {
  // `dates` changes with the language, so no other subscription is needed.
  const dates = useDates();
  const status = useStatusGetter()(place);
  return status && describeStatus(status, i18n.t, dates);
}
