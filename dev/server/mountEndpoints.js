const fs = require('node:fs');
const path = require('node:path');
const { text: readText } = require('node:stream/consumers');
const { chromium } = require('@playwright/test');
const { getChromiumLaunchOptions } = require('./chromium');
const { createReceiver } = require('./createReceiver');

const RECEIVER_PATH = '/receiver';
const RECEIVER_DIRECTORY = path.resolve(__dirname, '../../build/received');

/** Prints with Chromium, as Android does with its WebView. */
async function printToPdf(html) {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true, printBackground: true });
  } finally {
    await browser.close();
  }
}

/** Adds the preview's Wi-Fi receiver and PDF printer to a Vite server. */
function mountEndpoints({ middlewares }) {
  fs.mkdirSync(RECEIVER_DIRECTORY, { recursive: true });
  const receiveFile = createReceiver({
    directory: RECEIVER_DIRECTORY,
    basePath: RECEIVER_PATH,
  });

  middlewares.use((request, response, next) => {
    if (request.url.startsWith(RECEIVER_PATH)) {
      receiveFile(request, response);
    } else if (request.method === 'PUT' && request.url === '/print-to-pdf') {
      readText(request)
        .then(printToPdf)
        .then(pdf => response.end(pdf), next);
    } else {
      next();
    }
  });
}

module.exports = { mountEndpoints };
