import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { tr } from 'date-fns/locale/tr';
import { getAreaDay, getAreaTime, toCalendarDate } from '../areaTime.js';

const DATE_FORMATS = {
  en: { pattern: 'EEEE d MMMM', locale: enGB },
  tr: { pattern: 'd MMMM EEEE', locale: tr },
};

const appendNote = (body, note) => (note ? `${body} “${note}”` : body);

// Each kind has a topic, a default target type and, per language, a function
// `(params, formatDateTime) → [title, body]`. Times are absolute, because a
// notification can be read days after it was sent.
export const NOTIFICATION_KINDS = {
  event_reminder: {
    topic: 'events',
    targetType: 'event',
    en: ({ title, starts_at }, formatDateTime) => [
      `Reminder: ${title}`,
      `Starts ${formatDateTime(starts_at)}.`,
    ],
    tr: ({ title, starts_at }, formatDateTime) => [
      `Hatırlatma: ${title}`,
      `Başlangıç: ${formatDateTime(starts_at)}.`,
    ],
  },
  // Scheduled on the phone, so it cannot reflect a later change to the event.
  scheduled_reminder: {
    en: ({ title, starts_at }, formatDateTime) => [
      `Reminder: ${title}`,
      `Planned for ${formatDateTime(starts_at)}. Tap for the latest.`,
    ],
    tr: ({ title, starts_at }, formatDateTime) => [
      `Hatırlatma: ${title}`,
      `Planlanan zaman: ${formatDateTime(starts_at)}. Güncel bilgi için dokunun.`,
    ],
  },
  event_cancelled: {
    topic: 'events',
    targetType: 'event',
    en: ({ title, starts_at }, formatDateTime) => [
      `Cancelled: ${title}`,
      `It was planned for ${formatDateTime(starts_at)}.`,
    ],
    tr: ({ title, starts_at }, formatDateTime) => [
      `İptal edildi: ${title}`,
      `${formatDateTime(starts_at)} için planlanmıştı.`,
    ],
  },
  event_rescheduled: {
    topic: 'events',
    targetType: 'event',
    en: ({ title, starts_at, ends_at }, formatDateTime) => [
      `New time: ${title}`,
      `Starts ${formatDateTime(starts_at)}. Ends ${formatDateTime(ends_at)}.`,
    ],
    tr: ({ title, starts_at, ends_at }, formatDateTime) => [
      `Zamanı değişti: ${title}`,
      `Başlangıç: ${formatDateTime(starts_at)}. Bitiş: ${formatDateTime(ends_at)}.`,
    ],
  },
  event_reinstated: {
    topic: 'events',
    targetType: 'event',
    en: ({ title, starts_at }, formatDateTime) => [
      `Back on: ${title}`,
      `Starts ${formatDateTime(starts_at)}.`,
    ],
    tr: ({ title, starts_at }, formatDateTime) => [
      `Yeniden planlandı: ${title}`,
      `Başlangıç: ${formatDateTime(starts_at)}.`,
    ],
  },
  event_approved: {
    topic: 'system',
    targetType: 'event',
    en: ({ title, note }) => [
      'Your event was approved',
      appendNote(`${title} is now published.`, note),
    ],
    tr: ({ title, note }) => [
      'Etkinliğiniz onaylandı',
      appendNote(`${title} artık yayında.`, note),
    ],
  },
  event_rejected: {
    topic: 'system',
    targetType: 'managed_event',
    en: ({ title, note }) => [
      'Your event was not approved',
      appendNote(`You can edit ${title} and submit it again.`, note),
    ],
    tr: ({ title, note }) => [
      'Etkinliğiniz onaylanmadı',
      appendNote(`${title} düzenlenip yeniden gönderilebilir.`, note),
    ],
  },
  edit_approved: {
    topic: 'system',
    targetType: 'place',
    en: ({ name, note }) => [
      'Your edit was approved',
      appendNote(`${name} now shows your changes.`, note),
    ],
    tr: ({ name, note }) => [
      'Değişikliğiniz onaylandı',
      appendNote(`${name} sayfası güncellendi.`, note),
    ],
  },
  edit_rejected: {
    topic: 'system',
    targetType: 'place',
    en: ({ name, note }) => [
      'Your edit was not approved',
      appendNote(`${name} stays as it was.`, note),
    ],
    tr: ({ name, note }) => [
      'Değişikliğiniz onaylanmadı',
      appendNote(`${name} sayfası değişmedi.`, note),
    ],
  },
  review_replied: {
    topic: 'system',
    targetType: 'place_reviews',
    en: ({ name }) => ['Your review has a reply', `${name} replied to you.`],
    tr: ({ name }) => ['Yorumunuz yanıtlandı', `${name} size yanıt verdi.`],
  },
  article_published: {
    topic: 'news',
    targetType: 'article',
    en: ({ title, excerpt }) => [title, excerpt],
    tr: ({ title, excerpt }) => [title, excerpt],
  },
  duty_tonight: {
    topic: 'pharmacy',
    targetType: 'duty',
    en: ({ names }) => ['On duty tonight', names.join(', ')],
    tr: ({ names }) => ['Bu gece nöbetçi', names.join(', ')],
  },
  roster_ending: {
    topic: 'system',
    targetType: 'roster',
    en: ({ ends_at }, formatDateTime) => [
      'The duty roster is running out',
      `It ends ${formatDateTime(ends_at)}. Add the next shifts.`,
    ],
    tr: ({ ends_at }, formatDateTime) => [
      'Nöbet listesi bitmek üzere',
      `Bitiş: ${formatDateTime(ends_at)}. Yeni nöbetleri ekleyin.`,
    ],
  },
  broadcast: {
    en: ({ title, body }) => [title, body],
    tr: ({ title, body }) => [title, body],
  },
};

/** Formats `instant` in the area's zone, as in 'Friday 16 October, 20:00'. */
function formatAreaDateTime(instant, language, area) {
  const { pattern, locale } = DATE_FORMATS[language];
  const date = toCalendarDate(getAreaDay(instant, area));
  return `${format(date, pattern, { locale })}, ${getAreaTime(instant, area)}`;
}

/** Returns the `{title, body}` of a notification in `language`. */
export function formatNotification({ kind, params }, language, area) {
  const [title, body] = NOTIFICATION_KINDS[kind][language](params, instant =>
    formatAreaDateTime(instant, language, area),
  );
  return { title, body };
}
