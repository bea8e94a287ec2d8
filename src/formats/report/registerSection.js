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
import { formatApplianceCaption, renderRemarks } from './applianceDetails';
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

/** Omits the name of a kind that its own column and its unit identify. */
function formatCaption(measurement) {
  const { kind, limit, result, testVoltage } = measurement;
  const { shortLabel, bound } = MEASUREMENT_KINDS[kind];
  if (result === null || bound === null) {
    return shortLabel;
  }
  return [
    !KINDS_WITH_COLUMNS.includes(kind) && shortLabel,
    limit === null ? 'limit unknown' : formatLimit(measurement),
    testVoltage && `at\u00A0${testVoltage}\u00A0V`,
  ]
    .filter(Boolean)
    .join(' ');
}

function renderMeasurement(measurement) {
  return renderReading({
    text: formatResult(measurement),
    status: evaluateMeasurement(measurement),
    caption: formatCaption(measurement),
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
    <p class="caption">${formatApplianceCaption(appliance)}</p>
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
        renderDueDate('Electrical', electricalDueDate),
      ];
}

function renderResult({ status, tests }) {
  return html`
    ${renderStatusBadge(status)}
    <p class="caption">${formatDate(tests.at(-1).testDate)}</p>
  `;
}

const COLUMNS = [
  { title: 'Appliance', width: 22.5, renderCell: renderAppliance },
  { title: 'Visual', width: 6, renderCell: renderVisualStatus },
  {
    title: 'Earth bond',
    width: 10,
    renderCell: appliance =>
      renderMeasurements(appliance, kind => kind === 'earthBond'),
  },
  {
    title: 'Insulation',
    width: 12.5,
    renderCell: appliance =>
      renderMeasurements(appliance, kind => kind === 'insulation'),
  },
  {
    title: 'Other tests',
    width: 17,
    renderCell: appliance =>
      renderMeasurements(appliance, kind => !KINDS_WITH_COLUMNS.includes(kind)),
  },
  { title: 'Next due', width: 17, renderCell: renderDueDates },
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
  const table = renderTable({
    heading: html`
      <div class="location-title">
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
  return html`<div class="location">${table}</div>`;
}

export function renderRegisterSection({ content, reference }) {
  const header = renderSectionHeader({
    title: 'Appliance register',
    introduction: `The appliances checked at ${content.site.name}, by location. Each reading has its limit below it.`,
    reference,
  });
  return html`
    <section class="new-page">
      ${header} ${groupByLocation(content.appliances).map(renderLocation)}
    </section>
  `;
}
