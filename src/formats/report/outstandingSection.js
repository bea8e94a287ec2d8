import { formatDate } from '../../domain/dates';
import { formatDescription } from '../../domain/text';
import { ABSENCE_LABELS } from '../../domain/visits';
import { renderSectionHeader, renderTable } from './elements';
import { html } from './html';

function renderAppliance({ applianceId, description }) {
  return html`<span class="strong">${applianceId}</span> ${formatDescription(
      description,
    )}`;
}

function renderLastTest({ latestTestedAt, isFailed }) {
  if (!latestTestedAt) {
    return 'No test on record';
  }
  return html`
    <p>Last tested ${formatDate(latestTestedAt)}</p>
    ${Boolean(isFailed) &&
    html`<p class="reading-fail">Failed – do not use</p>`}
  `;
}

function renderReason({ absenceReason }) {
  return html`<div class="badge warning">
    ${ABSENCE_LABELS[absenceReason] ?? 'Not tested'}
  </div>`;
}

const COLUMNS = [
  { title: 'Appliance', width: 38, renderCell: renderAppliance },
  {
    title: 'Last known location',
    width: 26,
    renderCell: ({ locationName }) => locationName ?? 'No location',
  },
  { title: 'History', width: 23, renderCell: renderLastTest },
  { title: 'Reason', width: 13, renderCell: renderReason },
];

export function renderOutstandingSection({ content, reference }) {
  const items = content.outstandingAppliances;
  if (items.length === 0) {
    return null;
  }
  const header = renderSectionHeader({
    title: 'Not found or not tested',
    introduction:
      'These appliances are on record at this site. This certificate does not cover them.',
    reference,
  });
  return html`
    <section class="appendix">
      ${header} ${renderTable({ columns: COLUMNS, items })}
    </section>
  `;
}
