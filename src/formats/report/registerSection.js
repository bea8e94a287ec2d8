// Every value carries its own name or unit, so that a page stays readable where
// the renderer does not repeat the column titles.
import { groupItems } from '../../domain/collections';
import { formatDate } from '../../domain/dates';
import { sortNaturally } from '../../domain/job/sortNaturally';
import { MEASUREMENT_KINDS } from '../../domain/measurementKinds';
import {
  evaluateMeasurement,
  formatLimit,
  formatResult,
} from '../../domain/measurements';
import { STATUS_LABELS } from '../../domain/outcome';
import {
  createMatchKey,
  formatCount,
  formatDescription,
} from '../../domain/text';
import { formatApplianceDetails, renderRemarks } from './applianceDetails';
import {
  renderIcon,
  renderSectionHeader,
  renderStatusBadge,
  renderTable,
} from './elements';
import { html } from './html';

const KINDS_WITH_COLUMNS = ['earthBond', 'insulation'];

function renderReading({ text, status, caption }) {
  return html`
    <p class="reading-${status}">
      ${status === 'fail' && renderIcon('fail')} ${text}
    </p>
    <p class="caption">${caption}</p>
  `;
}

function renderMeasurement(measurement) {
  const { kind, limit, testVoltage } = measurement;
  const status = evaluateMeasurement(measurement);
  const isTested = status !== 'notTested';
  const captionParts = [
    MEASUREMENT_KINDS[kind].shortLabel,
    isTested && limit !== null && formatLimit(measurement),
    status === 'noLimit' && '(limit unknown)',
    isTested && testVoltage && `at ${testVoltage} V`,
  ].filter(Boolean);
  return renderReading({
    text: formatResult(measurement),
    status,
    caption: captionParts.map(
      part => html`<span class="no-wrap">${part}</span> `,
    ),
  });
}

function renderMeasurements({ tests }, isColumnKind) {
  const measurements = tests
    .at(-1)
    .measurements.filter(({ kind }) => isColumnKind(kind));
  return measurements.length > 0 ? measurements.map(renderMeasurement) : '–';
}

function renderAppliance(appliance) {
  return html`
    <p>
      <span class="strong">${appliance.applianceId}</span>
      ${formatDescription(appliance.description)}
    </p>
    <p class="caption">${formatApplianceDetails(appliance)}</p>
  `;
}

function renderVisualStatus({ tests }) {
  const { visualStatus: status } = tests.at(-1);
  return status
    ? renderReading({ text: STATUS_LABELS[status], status, caption: 'visual' })
    : '–';
}

function renderDueDate(label, dueDate) {
  return html`
    <p class="due-date">
      <span class="secondary">${label}</span>
      ${dueDate ? formatDate(dueDate) : 'Not set'}
    </p>
  `;
}

function renderDueDates({ status, visualDueDate, electricalDueDate }) {
  return status === 'fail'
    ? html`<p class="reading-fail">Do not use</p>`
    : [
        renderDueDate('Visual', visualDueDate),
        renderDueDate('Test', electricalDueDate),
      ];
}

function renderResult({ status, tests }) {
  return html`
    ${renderStatusBadge(status)}
    <p class="caption">${formatDate(tests.at(-1).testDate)}</p>
  `;
}

const COLUMNS = [
  { title: 'Appliance', width: 24, renderCell: renderAppliance },
  { title: 'Visual', width: 6, renderCell: renderVisualStatus },
  {
    title: 'Earth bond',
    width: 11,
    renderCell: appliance =>
      renderMeasurements(appliance, kind => kind === 'earthBond'),
  },
  {
    title: 'Insulation',
    width: 13,
    renderCell: appliance =>
      renderMeasurements(appliance, kind => kind === 'insulation'),
  },
  {
    title: 'Other tests',
    width: 17,
    renderCell: appliance =>
      renderMeasurements(appliance, kind => !KINDS_WITH_COLUMNS.includes(kind)),
  },
  { title: 'Next due', width: 14, renderCell: renderDueDates },
  { title: 'Result', width: 15, renderCell: renderResult },
];

/** Groups by location name, with the appliances that have no location last. */
function groupByLocation(appliances) {
  const groups = groupItems(
    sortNaturally(appliances, ({ applianceId }) => applianceId),
    ({ locationName }) => createMatchKey(locationName ?? ''),
  );
  const namedKeys = sortNaturally(
    [...groups.keys()].filter(Boolean),
    key => key,
  );
  return [...namedKeys, ''].map(key => groups.get(key)).filter(Boolean);
}

function renderLocation(appliances) {
  return renderTable({
    heading: html`
      <div class="location">
        <h3>${appliances[0].locationName || 'No location'}</h3>
        <p class="secondary no-wrap">
          ${formatCount(appliances.length, 'appliance')}
        </p>
      </div>
    `,
    columns: COLUMNS,
    items: appliances,
    getRowClass: ({ status }) => status === 'fail' && 'failed-row',
    renderRowFooter: ({ tests }) => renderRemarks(tests.at(-1)),
  });
}

export function renderRegisterSection({ content, reference }) {
  const header = renderSectionHeader({
    title: 'Appliance register',
    introduction: `The latest test of each appliance at ${content.site.name}, with the limit under each reading.`,
    reference,
  });
  return html`
    <section class="new-page">
      ${header} ${groupByLocation(content.appliances).map(renderLocation)}
    </section>
  `;
}
