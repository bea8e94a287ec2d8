import { formatCount, formatInteger } from '../../domain/text';
import { renderSectionHeader, renderTable } from './elements';
import { html } from './html';

function renderCodeTable({ title, items }) {
  const columns = [
    {
      title: 'Code',
      width: 16,
      renderCell: ({ code }) => html`<p class="strong">${code}</p>`,
    },
    { title, width: 64, renderCell: ({ description }) => description ?? '–' },
    {
      title: 'Quantity',
      width: 20,
      renderCell: ({ count }) => formatInteger(count),
    },
  ];
  return html`<div>${renderTable({ columns, items })}</div>`;
}

export function renderWorkSection({ content, reference }) {
  const tables = [
    { title: 'Repairs and actions', items: content.repairCodeTotals },
    { title: 'Chargeable work', items: content.chargeCodeTotals },
  ].filter(({ items }) => items.length > 0);
  if (tables.length === 0) {
    return null;
  }
  const testCountText = formatCount(content.totals.testCount, 'test');
  const header = renderSectionHeader({
    title: 'Work carried out',
    introduction: `Totals for ${testCountText}, including any retests.`,
    reference,
  });
  return html`
    <section class="appendix">
      ${header}
      <div class="columns">${tables.map(renderCodeTable)}</div>
    </section>
  `;
}
