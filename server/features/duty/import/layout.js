import { ROSTER_LIMITS } from '@civar/domain/roster/preview';
import {
  CONTACT_HEADINGS,
  NAME_WORDS,
  OTHER_NAME_WORDS,
  POINT_HEADINGS,
  createHeadingPattern,
} from '../../../platform/files/headings.js';
import { findMonth, hasDate } from './calendarText.js';
import { normalizeMessageText } from './messageText.js';

// Exceeds the maximum length of every stored name, note and address.
export const MAX_CELL_LENGTH = 1000;
const MAX_HEADERLESS_CELLS = 20;
const DAY_AND_MONTH = /\b\d\d?[./](0[1-9]|1[0-2])\b/;

const START = 'baslangic\\w*|baslama|baslayis|bas|acilis|starts?|begins?|from';
const END = 'bitis\\w*|bitim|bit|kapanis|ends?|until|to';
const CLOCK = 'saat\\w*|zaman\\w*|times?|hours?';
const AUDIT_WORDS = 'kayit|guncelleme|olusturma|created|updated|modified';

const headings = {
  ...CONTACT_HEADINGS,
  ...POINT_HEADINGS,
  startClock: [
    new RegExp(`^(?!.*\\b(${END})\\b)(?=.*\\b(${START})\\b).*\\b(${CLOCK})\\b`),
  ],
  endClock: [
    new RegExp(`^(?!.*\\b(${START})\\b)(?=.*\\b(${END})\\b).*\\b(${CLOCK})\\b`),
  ],
  start: [createHeadingPattern(START, END)],
  end: [createHeadingPattern(END, START)],
  date: [createHeadingPattern('(nobet)?tarih\\w*|dates?', AUDIT_WORDS)],
  hours: [createHeadingPattern(`${CLOCK}|${START}`, AUDIT_WORDS)],
  weekday: [createHeadingPattern('gun|gunu|gunler|day|weekday', 'eczanesi')],
  note: [
    createHeadingPattern(
      'not|notu|notlar|aciklama\\w*|notes?|remarks?|comments?',
    ),
  ],
  pharmacy: [
    createHeadingPattern('eczane(ler|adi)?|pharmac(y|ies)', OTHER_NAME_WORDS),
    createHeadingPattern(`${NAME_WORDS}|nobetci`, OTHER_NAME_WORDS),
    /^\d bolge/,
  ],
  district: [createHeadingPattern('ilce|ilcesi|district')],
};

export const getRowText = ({ cells }) =>
  cells.filter(Boolean).join(', ').slice(0, MAX_CELL_LENGTH);

const countCells = ({ cells }) => cells.filter(Boolean).length;

/**
 * Returns the `readTable` layout of a roster. Dated rows need no header, but an
 * incomplete header is an error.
 */
export function createRosterLayout(area) {
  function isDated(record) {
    const text = getRowText(record);
    return (
      hasDate(text, area) ||
      DAY_AND_MONTH.test(text) ||
      findMonth(text) !== null
    );
  }
  return {
    limits: ROSTER_LIMITS,
    headings,
    normalizeText: normalizeMessageText,
    required: [
      ['date', 'start', 'startClock', 'hours', 'weekday'],
      ['pharmacy'],
    ],
    needsNoHeader: (records, candidate) =>
      records.some(isDated) &&
      records.every(record => countCells(record) <= MAX_HEADERLESS_CELLS) &&
      (isDated(candidate) ||
        countCells(candidate) < 2 ||
        !candidate.columns.date),
  };
}
