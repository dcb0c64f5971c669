import { REPORT_MARGIN_POINTS } from '@noticebook/domain';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import type { Printer } from './types';

const A4_POINTS = { width: 595, height: 842 };
const LETTER_POINTS = { width: 612, height: 792 };
const LETTER_REGIONS = [
  'US',
  'CA',
  'MX',
  'PR',
  'CL',
  'CO',
  'CR',
  'GT',
  'PA',
  'PH',
  'VE',
];

/** Only iOS reads these. Android takes its margins from the document's `@page` rule. */
const MARGINS = {
  top: REPORT_MARGIN_POINTS,
  right: REPORT_MARGIN_POINTS,
  bottom: REPORT_MARGIN_POINTS,
  left: REPORT_MARGIN_POINTS,
};

function getPaperSize(): { width: number; height: number } {
  return LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '')
    ? LETTER_POINTS
    : A4_POINTS;
}

/** expo-print gives its web view an HTML string and no access to the app's files, so everything is inlined. */
export const printer: Printer = {
  async embedFont(moduleId) {
    const { localUri } = await Asset.fromModule(moduleId).downloadAsync();
    if (!localUri) throw new Error(`Font asset ${moduleId} has no local file`);
    return `data:font/ttf;base64,${await new File(localUri).base64()}`;
  },

  async embedPicture(uri) {
    const file = new File(uri);
    try {
      return `data:image/jpeg;base64,${await file.base64()}`;
    } finally {
      file.delete();
    }
  },

  async printDocument(html) {
    // Android's web view otherwise applies the system's font scale.
    const { uri } = await printToFileAsync({
      html,
      ...getPaperSize(),
      margins: MARGINS,
      textZoom: 100,
    });
    return uri;
  },
};
