import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';

const A4_SIZE_POINTS = { width: 595, height: 842 };
const POINTS_PER_MILLIMETRE = 72 / 25.4;
const PAGE_MARGIN_MILLIMETRES = 14;

// iOS takes its margins from the padding option. The CSS margin is zeroed so
// that a WebKit version that supports it does not add a second one. The colour
// rule replaces the shouldPrintBackgrounds option, which needs iOS 16.4 and
// calls WKWebView off the main thread.
const IOS_PRINT_STYLE = `<style>
  @page { margin: 0; }
  * { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
</style>`;

function createIosOptions(html) {
  return {
    html: html.replace('</head>', `${IOS_PRINT_STYLE}</head>`),
    padding: PAGE_MARGIN_MILLIMETRES * POINTS_PER_MILLIMETRE,
    // The library's default page colour is off-white.
    bgColor: '#FFFFFF',
  };
}

export const pdf = {
  /**
   * Renders one document at a time; Android times out after 30 s. Scripts in
   * `html` run, so the caller escapes all interpolated text.
   * @param {{html: string}} options A document whose `<head>` declares
   *   `@page { size: A4; margin: 14mm }` and whose images are data URLs.
   * @returns {Promise<string>} The path of a temporary A4 file.
   */
  async renderPdf({ html }) {
    const options = Platform.OS === 'ios' ? createIosOptions(html) : { html };
    const { filePath } = await generatePDF({ ...options, ...A4_SIZE_POINTS });
    return filePath;
  },
};
