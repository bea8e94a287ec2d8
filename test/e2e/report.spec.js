import { expect, test } from '@playwright/test';
import { extractText, getDocumentProxy } from 'unpdf';
import {
  ATTRIBUTION,
  buildOutstandingAppliance,
  buildReportHtml,
  buildSiteTests,
  BUSINESS,
  INSULATION_FAILURE,
  PHOTO,
  SIGNATURE,
  VISUAL_ONLY_PASS,
} from '../support/reportFixtures';

const REGISTER_TITLES =
  'Appliance Visual Earth bond Insulation Other tests Next due Result';
// The 182 mm between the margins, at the scale at which WebKit prints.
const NARROWEST_PAGE_PIXELS = 645;

async function printReport(page, options) {
  await page.setContent(buildReportHtml(options));
  const bytes = await page.pdf({ preferCSSPageSize: true });
  return getDocumentProxy(new Uint8Array(bytes));
}

/** Returns the text of each printed page, with whitespace collapsed. */
async function printPageTexts(page, options) {
  const { text } = await extractText(await printReport(page, options));
  return text.map(pageText => pageText.normalize('NFKC').replace(/\s+/g, ' '));
}

/** Builds report options in which `createText(fieldName)` fills every text field. */
function fillTextFields(createText) {
  const fillFields = (prefix, fieldNames) =>
    Object.fromEntries(
      fieldNames.map(name => [name, createText(`${prefix}.${name}`)]),
    );
  const applianceFields = ['applianceId', 'description', 'locationName'];
  return {
    business: {
      ...BUSINESS,
      ...fillFields('business', ['name', 'address', 'phone', 'email']),
    },
    customer: fillFields('customer', ['name', 'address']),
    site: fillFields('site', ['name', 'address']),
    signature: { ...SIGNATURE, ...fillFields('signature', ['signerName']) },
    outstandingAppliances: [
      buildOutstandingAppliance(fillFields('outstanding', applianceFields)),
    ],
    tests: [
      {
        ...INSULATION_FAILURE,
        ...fillFields('test', [...applianceFields, 'make', 'model', 'serial']),
        ...fillFields('test', ['notes', 'repairInfo', 'chargeCode']),
        ...fillFields('test', [
          'engineerName',
          'instrumentName',
          'instrumentSerial',
        ]),
        repairCodes: [createText('test.repairCode')],
        photos: [PHOTO],
      },
    ],
  };
}

test('the report is printed on A4', async ({ page }) => {
  const pdf = await printReport(page);
  const [, , width, height] = (await pdf.getPage(1)).view;

  expect([width, height].map(Math.round)).toEqual([595, 842]);
});

test('the first page holds the whole certificate', async ({ page }) => {
  const [certificateText] = await printPageTexts(page, {
    business: BUSINESS,
    signature: SIGNATURE,
    tests: buildSiteTests(40),
    outstandingAppliances: [buildOutstandingAppliance()],
  });

  for (const expectedText of [
    BUSINESS.name,
    'PAT-0042',
    'Acme Test Ltd 1 Foundry Square, Leeds LS1 4DL',
    'Riverside Office',
    '40 appliances checked',
    '2 appliances failed and must not be used',
    '1 appliance not covered by this certificate',
    'Bench Tester 500 41K-0872 3 Nov 2025 3 Nov 2026',
    ATTRIBUTION.engineerName,
    'Site Manager · ',
  ]) {
    expect(certificateText).toContain(expectedText);
  }
});

test('the certificate counts visual-only passes apart', async ({ page }) => {
  const [certificateText] = await printPageTexts(page, {
    tests: buildSiteTests(40),
  });

  expect(certificateText).toMatch(
    /37 ?Pass .* 1 ?Pass \(visual only\) .* 0 ?Repaired .* 2 ?Fail/,
  );
});

test('an unsigned certificate says so', async ({ page }) => {
  const [certificateText] = await printPageTexts(page);

  expect(certificateText).toContain('Not signed at the time of issue');
});

test('a revision says that it replaces earlier ones', async ({ page }) => {
  const [certificateText] = await printPageTexts(page, { revision: 2 });

  expect(certificateText).toContain('It replaces all earlier revisions');
});

test('a register row holds readings, limits and due dates', async ({
  page,
}) => {
  const [, registerText] = await printPageTexts(page);

  expect(registerText).toContain(
    'AB0001 Kettle Class I Pass visual 0.05 Ω ≤ 0.1 Ω >19.99 MΩ ≥ 1 MΩ at 500 V – ' +
      'Visual 10 Mar 2027 Electrical 10 Mar 2027 Pass 10 Mar 2026',
  );
});

test('a visual-only pass is labelled in the register', async ({ page }) => {
  const [, registerText] = await printPageTexts(page, {
    tests: [VISUAL_ONLY_PASS],
  });

  expect(registerText).toMatch(/Not Tested earth .* Pass \(visual only\)/);
});

test('a fault lists its reason and its repair', async ({ page }) => {
  const [, faultsText] = await printPageTexts(page, {
    tests: [{ ...INSULATION_FAILURE, repairCodes: ['X'] }],
  });

  expect(faultsText).toContain(
    'Insulation 0.5 MΩ (limit ≥ 1 MΩ) Action: Removed from service',
  );
});

test('an unresolved failure is printed as Fail', async ({ page }) => {
  const [, faultsText, registerText] = await printPageTexts(page, {
    otherTests: [INSULATION_FAILURE],
    tests: [VISUAL_ONLY_PASS],
  });

  expect(faultsText).toContain('has not been cleared by a retest');
  expect(registerText).toContain('Do not use Fail');
});

test('outstanding appliances follow the register', async ({ page }) => {
  const pageTexts = await printPageTexts(page, {
    outstandingAppliances: [buildOutstandingAppliance()],
  });

  expect(pageTexts.at(-1)).toContain(
    'ZZ0001 Vacuum cleaner Store room Last tested 4 Mar 2025 Not found',
  );
});

test('markup in any field is printed as text', async ({ page }) => {
  const expectedTexts = [];
  const options = fillTextFields(fieldName => {
    expectedTexts.push(`"'></style><b>${fieldName}</b>&amp;<!--`);
    return expectedTexts.at(-1);
  });
  const pageTexts = await printPageTexts(page, options);
  const unwrappedText = pageTexts.join('').replaceAll(' ', '');

  expect(expectedTexts.filter(text => !unwrappedText.includes(text))).toEqual(
    [],
  );
});

test('long unbroken text overflows no element', async ({ page }) => {
  await page.setViewportSize({ width: NARROWEST_PAGE_PIXELS, height: 900 });
  await page.setContent(buildReportHtml(fillTextFields(() => 'W'.repeat(120))));

  // The banner crops its emblem by design.
  const overflowingElements = await page
    .locator('section, p, h3, div:not(.banner)')
    .evaluateAll(elements =>
      elements
        .filter(element => element.scrollWidth > element.clientWidth + 1)
        .map(element => element.outerHTML),
    );

  expect(overflowingElements).toEqual([]);
});

test('each register page of 2,000 appliances has titles and whole rows', async ({
  page,
}) => {
  const pageTexts = await printPageTexts(page, {
    tests: buildSiteTests(2000, { notes: 'End of row' }),
  });
  const registerTexts = pageTexts.slice(
    pageTexts.findIndex(text => text.includes('Appliance register')),
  );
  const listApplianceIds = text => text.match(/AB\d{4}/g) ?? [];

  expect(new Set(registerTexts.flatMap(listApplianceIds)).size).toBe(2000);
  for (const text of registerTexts) {
    const rowCount = listApplianceIds(text).length;
    expect(text.match(/End of row/g) ?? []).toHaveLength(rowCount);
    expect(text.includes(REGISTER_TITLES)).toBe(rowCount > 0);
  }
});
