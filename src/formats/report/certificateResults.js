import { JOB_STATUS_LABELS } from '../../domain/job/jobSummary';
import { formatCount, formatInteger } from '../../domain/text';
import { renderIcon } from './elements';
import { html } from './html';

function listStatusTotals(totals) {
  return [
    {
      status: 'pass',
      count: totals.passedCount,
      caption: 'Inspected and tested',
    },
    {
      status: 'visualOnly',
      count: totals.visualOnlyCount,
      caption: 'No electrical test',
    },
    {
      status: 'repaired',
      count: totals.repairedCount,
      caption: 'Failed, then passed',
    },
    { status: 'fail', count: totals.failedCount, caption: 'Must not be used' },
  ];
}

function renderBarSegment({ status, count }) {
  return (
    count > 0 && html`<div class="${status}" style="flex-grow: ${count}"></div>`
  );
}

function renderTile({ status, count, caption }) {
  return html`
    <div class="tile ${count > 0 ? status : 'empty'}">
      <p class="tile-count">${formatInteger(count)}</p>
      <p class="strong">${renderIcon(status)} ${JOB_STATUS_LABELS[status]}</p>
      <p class="caption">${caption}</p>
    </div>
  `;
}

function renderNotice({ status, count, statement, detail }) {
  if (count === 0) {
    return null;
  }
  return html`
    <div class="notice ${status}">
      <div class="notice-icon">${renderIcon(status)}</div>
      <p class="strong">${formatCount(count, 'appliance')} ${statement}</p>
      <p class="secondary">${detail}</p>
    </div>
  `;
}

export function renderResults({ totals, outstandingAppliances }) {
  const statusTotals = listStatusTotals(totals);
  const notices = [
    {
      status: 'fail',
      count: totals.failedCount,
      statement: 'failed and must not be used.',
      detail: 'See “Faults and repairs”.',
    },
    {
      status: 'warning',
      count: outstandingAppliances.length,
      statement: 'not covered by this certificate.',
      detail: 'See “Not found or not tested”.',
    },
  ];
  return html`
    <div class="results">
      <h2>${formatCount(totals.applianceCount, 'appliance')} checked</h2>
      <div class="bar">${statusTotals.map(renderBarSegment)}</div>
      <div class="tiles">${statusTotals.map(renderTile)}</div>
      ${notices.map(renderNotice)}
    </div>
  `;
}
