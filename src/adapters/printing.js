import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';

import { PAGE_MARGIN_PT } from '../report/reportStyles';

/** In points. */
const LETTER_SIZE = { width: 612, height: 792 };
const A4_SIZE = { width: 595, height: 842 };
const LETTER_REGIONS = ['US', 'CA', 'MX', 'PH', 'CL', 'CO'];

/** Renders HTML with the system's web view. */
export const printing = {
  /**
   * @param {string} html Images must be data URIs, since iOS loads no local file.
   * @returns {Promise<string>} The URI of a temporary PDF file.
   */
  async createPdf(html) {
    const [{ regionCode }] = getLocales();
    const margin = PAGE_MARGIN_PT;
    const { uri } = await printToFileAsync({
      html,
      ...(LETTER_REGIONS.includes(regionCode) ? LETTER_SIZE : A4_SIZE),
      // Only iOS reads `margins`; Android takes them from the `@page` rule.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android's web view would otherwise apply the system text size.
      textZoom: 100,
    });
    return uri;
  },
};
