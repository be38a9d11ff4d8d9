import { foldText } from '@civar/domain/text';
import { findMonth, hasDate, mentionsTime } from './calendarText.js';
import { extractNames } from './freeText.js';
import { getRowText } from './layout.js';

// A caption is a title or footnote that applies to the whole roster, such as
// 'Kasım 2026 nöbet listesi' or 'Nöbetler 18:30’da başlar'.

const CAPTION_WORDS =
  /\b(nobetler\w*|nobet (saat|program)\w*|nobetci eczane(ler\w*| liste\w*)|liste\w*|cizelge\w*|roster|rota|shifts|duty hours)\b/;

function isCaption(text, directory, area) {
  const folded = foldText(text);
  if (!CAPTION_WORDS.test(folded) && !findMonth(text)?.hasYear) {
    return false;
  }
  const names = extractNames([folded.replace(CAPTION_WORDS, '')], directory);
  return !hasDate(text, area) && !names.some(name => name.isPharmacyName);
}

/** Prevents a shift whose note has a caption word from being dropped. */
function mayBeShift(row, header, directory) {
  const isKnownName = word => directory.findByName(word).length > 0;
  return header
    ? row.cells.filter(Boolean).length > 1
    : getRowText(row).split(' ').some(isKnownName);
}

/**
 * Separates a table's captions from its data. Returns the data `rows`, each with
 * the `month` of the nearest caption above it, and `hoursCaption`: the captions
 * that mention a time, or ''.
 */
export function extractCaptions({ titleRows, rows, header }, directory, area) {
  const dataRows = [];
  const hoursCaptions = new Set();
  let month;
  for (const [index, row] of [...titleRows, ...rows].entries()) {
    const text = getRowText(row);
    const isData =
      index >= titleRows.length &&
      (!isCaption(text, directory, area) ||
        (dataRows.length > 0 && mayBeShift(row, header, directory)));
    if (isData) {
      dataRows.push({ ...row, month });
      continue;
    }
    month = findMonth(text)?.text ?? month;
    // A title with a date and a time is a print timestamp.
    if (mentionsTime(text) && !hasDate(text, area)) {
      hoursCaptions.add(text);
    }
  }
  return {
    rows: dataRows,
    hoursCaption: getRowText({ cells: [...hoursCaptions] }),
  };
}
