import {
  describeEventTimes,
  formatEventDays,
  formatEventSchedule,
} from '@civar/domain/format/events';
import { describeDayHours, getWeekdayName } from '@civar/domain/format/hours';
import { describeHandover, describeShift } from '@civar/domain/format/shifts';
import { describeStatus } from '@civar/domain/format/status';
import {
  formatRating,
  getInitials,
  joinWithDot,
} from '@civar/domain/format/text';
import { WEEKDAYS, getWeekday } from '@civar/domain/hours';
import { IMAGE_WIDTHS } from '@civar/domain/images';
import {
  buildPhoneLink,
  buildSharePath,
  buildWebDirectionsLink,
  normalizeWebsite,
} from '@civar/domain/links';
import { formatPhone } from '@civar/domain/phone';
import { getAssetPath } from './assets.js';
import { ICON_PATHS } from './icons.js';

/** The functions and constants that every template can use. */
export const templateHelpers = {
  ICON_PATHS,
  WEEKDAYS,
  buildPagePath: (type, id) => `/${buildSharePath(type, id)}`,
  buildPhoneLink,
  buildSrcset: imagePath =>
    Object.entries(IMAGE_WIDTHS)
      .map(([size, width]) => `${imagePath}?size=${size} ${width}w`)
      .join(', '),
  buildWebDirectionsLink,
  describeDayHours,
  describeEventTimes,
  describeHandover,
  describeShift,
  describeStatus,
  formatEventDays,
  formatEventSchedule,
  formatPhone,
  formatRating,
  getAssetPath,
  getInitials,
  getWeekday,
  getWeekdayName,
  joinWithDot,
  normalizeWebsite,
};
