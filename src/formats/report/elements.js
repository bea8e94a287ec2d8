import { JOB_STATUS_LABELS } from '../../domain/job/jobSummary';
import { html } from './html';

// Stroke paths on a 16 × 16 grid. Their shapes tell statuses apart in greyscale.
const ICON_PATHS = {
  pass: 'M3 8.5l3.5 3.5L13 4.5',
  visualOnly: 'M1 8Q8 -1 15 8Q8 17 1 8zM8 7.5v1',
  repaired: 'M13.2 10A5.5 5.5 0 1 1 12 4.2L13.5 6M13.8 2v4.2H9.6',
  fail: 'M4 4l8 8M12 4l-8 8',
  warning: 'M8 3v6M8 12.8v.2',
};

export function renderIcon(name) {
  return html`<svg class="icon" viewBox="0 0 16 16">
    <path d="${ICON_PATHS[name]}" />
  </svg>`;
}

export function renderStatusBadge(status) {
  return html`<div class="badge ${status}">
    ${renderIcon(status)} ${JOB_STATUS_LABELS[status]}
  </div>`;
}

/** `reference` identifies the pages on iOS, which prints no page footer. */
export function renderSectionHeader({ title, introduction, reference }) {
  return html`
    <header class="section-header">
      <div class="section-title">
        <h2>${title}</h2>
        <p class="label">${reference}</p>
      </div>
      <p class="secondary">${introduction}</p>
    </header>
  `;
}

function renderCells(columns, renderContent) {
  const cells = columns.map(
    column =>
      html`<div style="width: ${column.width}%">${renderContent(column)}</div>`,
  );
  return html`<div class="cells">${cells}</div>`;
}

/**
 * Renders a table that can span pages. A column is `{ title, width, renderCell }`
 * with `width` in per cent. Each row is one block in one cell, because WebKit
 * applies `break-inside` to blocks and not to table rows.
 */
export function renderTable({
  heading,
  columns,
  items,
  getRowClass,
  renderRowFooter,
}) {
  const renderRow = item => html`
    <tr>
      <td>
        <div class="row ${getRowClass?.(item)}">
          ${renderCells(columns, column => column.renderCell(item))}
          ${renderRowFooter?.(item)}
        </div>
      </td>
    </tr>
  `;
  return html`
    <table>
      <thead>
        <tr>
          <td>
            ${heading}
            <div class="column-titles">
              ${renderCells(columns, column => column.title)}
            </div>
          </td>
        </tr>
      </thead>
      <tbody>
        ${items.map(renderRow)}
      </tbody>
    </table>
  `;
}
