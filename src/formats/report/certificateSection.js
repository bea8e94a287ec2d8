import {
  formatDate,
  formatDateRange,
  formatDateTime,
} from '../../domain/dates';
import { formatCertificateNumber } from '../../domain/job/certificates';
import { formatCount, formatInteger, joinParts } from '../../domain/text';
import { renderResults } from './certificateResults';
import { renderTable } from './elements';
import { html } from './html';

const NOT_RECORDED = 'Not recorded';

const formatOptionalDate = date => (date ? formatDate(date) : NOT_RECORDED);

const INSTRUMENT_COLUMNS = [
  {
    title: 'Test instrument',
    width: 34,
    renderCell: ({ instrumentName }) => instrumentName ?? NOT_RECORDED,
  },
  {
    title: 'Serial number',
    width: 24,
    renderCell: ({ instrumentSerial }) => instrumentSerial ?? NOT_RECORDED,
  },
  {
    title: 'Calibrated',
    width: 17,
    renderCell: ({ calibrationDate }) => formatOptionalDate(calibrationDate),
  },
  {
    title: 'Calibration due',
    width: 17,
    renderCell: ({ calibrationDueDate }) =>
      formatOptionalDate(calibrationDueDate),
  },
  {
    title: 'Tests',
    width: 8,
    renderCell: ({ testCount }) => formatInteger(testCount),
  },
];

// The three pins of a BS 1363 plug, inside concentric rings.
const BANNER_EMBLEM = html`
  <svg class="emblem" viewBox="-150 -150 300 300">
    <circle r="146" opacity="0.1" />
    <circle r="118" opacity="0.15" />
    <circle r="92" opacity="0.22" />
    <circle r="68" opacity="0.35" />
    <circle r="44" stroke-width="2.5" />
    <rect x="-4.5" y="-27" width="9" height="21" rx="2" />
    <rect x="-26" y="9" width="18" height="9" rx="2" />
    <rect x="8" y="9" width="18" height="9" rx="2" />
  </svg>
`;

/** Joins an address's lines with commas, which keeps the certificate on one page. */
function formatAddress(address) {
  return address?.trim().replace(/,?\s*\n\s*/g, ', ');
}

function renderLetterhead({ name, address, phone, email, logoPath }, images) {
  const logoUrl = images.get(logoPath);
  if (!(logoUrl || name || address || phone || email)) {
    return null;
  }
  return html`
    <header class="letterhead">
      ${logoUrl && html`<img src="${logoUrl}" alt="" />`}
      <h3>${name}</h3>
      <div class="contact secondary">
        <p>${formatAddress(address)}</p>
        <p>${joinParts(phone, email)}</p>
      </div>
    </header>
  `;
}

function renderFact(label, value) {
  return html`
    <div>
      <p class="label">${label}</p>
      <p class="strong">${value}</p>
    </div>
  `;
}

function renderBanner(report, { testDateRange, firstDueDate }) {
  return html`
    <div class="banner">
      ${BANNER_EMBLEM}
      <p class="label">Portable appliance testing</p>
      <h1>Certificate of<br />Inspection and Testing</h1>
    </div>
    <div class="facts">
      ${renderFact('Certificate', formatCertificateNumber(report))}
      ${renderFact('Tested', formatDateRange(testDateRange))}
      ${renderFact('Issued', formatDate(report.issuedAt))}
      ${firstDueDate &&
      renderFact('First retest due', formatDate(firstDueDate))}
    </div>
  `;
}

function renderParty(label, { name, address }) {
  return html`
    <div>
      <p class="label">${label}</p>
      <h3>${name}</h3>
      <p class="secondary">${formatAddress(address)}</p>
    </div>
  `;
}

function renderEngineers({ engineers, totals }) {
  const names = engineers.map(({ engineerName, testCount }) =>
    testCount === totals.testCount
      ? engineerName
      : `${engineerName} (${formatCount(testCount, 'test')})`,
  );
  return html`
    <div>
      <p class="label">Tested by</p>
      <div class="signature-line"><h3>${names.join(', ')}</h3></div>
      <p class="secondary">${names.length > 0 ? 'Engineer' : NOT_RECORDED}</p>
    </div>
  `;
}

function renderSignatureImage(imageUrl) {
  return imageUrl
    ? html`<img src="${imageUrl}" alt="Signature" />`
    : html`<p class="secondary">The signature image could not be included.</p>`;
}

function renderSignature(signature, images) {
  const caption = signature
    ? joinParts(signature.signerName, formatDateTime(signature.signedAt))
    : 'Not signed at the time of issue';
  return html`
    <div>
      <p class="label">Customer’s signature</p>
      <div class="signature-line">
        ${signature && renderSignatureImage(images.get(signature.imagePath))}
      </div>
      <p class="secondary">${caption}</p>
    </div>
  `;
}

export function renderCertificateSection({ report, content, images }) {
  const { business, customer, site, instruments, signature } = content;
  return html`
    <section class="certificate">
      ${renderLetterhead(business, images)} ${renderBanner(report, content)}
      <div class="columns">
        ${renderParty('Customer', customer)} ${renderParty('Site', site)}
      </div>
      ${renderResults(content)}
      ${instruments.length > 0 &&
      renderTable({ columns: INSTRUMENT_COLUMNS, items: instruments })}
      <div class="columns sign-off">
        ${renderEngineers(content)} ${renderSignature(signature, images)}
      </div>
      <p class="statement caption">
        This certificate covers only the appliances in the attached register, in
        their condition on the dates shown.
        ${report.revision > 1 && 'It replaces all earlier revisions.'}
      </p>
    </section>
  `;
}
