import { ROSTER_LIMITS } from '@civar/domain/rosterPreview';
import {
  CONTACT_HEADINGS,
  NAME_WORDS,
  NOT_ITS_NAME,
  POINT_HEADINGS,
  heading,
} from '../../../platform/files/headings.js';
import { scanCalendar } from './calendarText.js';

// Far longer than any name, note or address that could be saved.
export const LONGEST_CELL = 1000;
const MOST_UNHEADED_CELLS = 20;

const START = 'baslangic\\w*|baslama|baslayis|bas|acilis|starts?|begins?|from';
const END = 'bitis\\w*|bitim|bit|kapanis|ends?|until|to';
const CLOCK = 'saat\\w*|zaman\\w*|times?|hours?';
const BOOKKEEPING = 'kayit|guncelleme|olusturma|created|updated|modified';

const headings = {
  ...CONTACT_HEADINGS,
  ...POINT_HEADINGS,
  startClock: [
    new RegExp(`^(?!.*\\b(${END})\\b)(?=.*\\b(${START})\\b).*\\b(${CLOCK})\\b`),
  ],
  endClock: [
    new RegExp(`^(?!.*\\b(${START})\\b)(?=.*\\b(${END})\\b).*\\b(${CLOCK})\\b`),
  ],
  start: [heading(START, END)],
  end: [heading(END, START)],
  date: [heading('(nobet)?tarih\\w*|dates?', BOOKKEEPING)],
  hours: [heading(`${CLOCK}|${START}`, BOOKKEEPING)],
  weekday: [heading('gun|gunu|gunler|day|weekday', 'eczanesi')],
  note: [heading('not|notu|notlar|aciklama\\w*|notes?|remarks?|comments?')],
  pharmacy: [
    heading('eczane(ler|adi)?|pharmac(y|ies)', NOT_ITS_NAME),
    heading(`${NAME_WORDS}|nobetci`, NOT_ITS_NAME),
    /^\d bolge/,
  ],
  district: [heading('ilce|ilcesi|district')],
};

const cellCount = ({ cells }) => cells.filter(Boolean).length;

/** How `readTable` reads a roster. Dated rows need no header, but half of one is an error. */
export function rosterLayout(area) {
  const isDated = ({ cells }) =>
    scanCalendar(cells.join('\t').slice(0, LONGEST_CELL), area).dates.length >
    0;
  return {
    limits: ROSTER_LIMITS,
    headings,
    required: [
      ['date', 'start', 'startClock', 'hours', 'weekday'],
      ['pharmacy'],
    ],
    needsNoHeader: (records, nearest) =>
      records.some(isDated) &&
      records.every(record => cellCount(record) <= MOST_UNHEADED_CELLS) &&
      (isDated(nearest) || cellCount(nearest) < 2 || !nearest.columns.date),
  };
}
