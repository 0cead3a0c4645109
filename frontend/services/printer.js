import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { files } from './files';

// Sizes are in points.
const A4_SIZE = { width: 595, height: 842 };
const LETTER_SIZE = { width: 612, height: 792 };
const LETTER_REGIONS = ['US', 'CA', 'MX', 'PH'];

export const printer = {
  /**
   * Renders html to a PDF on the phone and opens the share sheet.
   * @param margin in points, for iOS. Android takes its margins from the document's `@page` rule.
   */
  async sharePdf({ name, html, margin }) {
    const size = LETTER_REGIONS.includes(getLocales()[0].regionCode) ? LETTER_SIZE : A4_SIZE;
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const pdf = new File((await printToFileAsync({ html, margins, ...size })).uri);
    const bytes = await pdf.bytes().finally(() => pdf.delete());
    await files.shareFile({ name, mimeType: 'application/pdf', bytes });
  },
};
