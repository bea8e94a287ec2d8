import { html } from '../html';

export const TABLE_STYLE = html`
  <style>
    table {
      width: 100%;
      border-spacing: 0;
      table-layout: fixed;
      font-size: 10px;
    }
    thead {
      break-inside: avoid;
      break-after: avoid;
    }
    tr,
    .row {
      break-inside: avoid;
    }
    .location + .location {
      margin-top: 18px;
    }
    /* WebKit ignores break-after, so reserve the height of a title and a row. */
    .location::before {
      content: '';
      display: block;
      height: 150px;
      margin-bottom: -150px;
      break-inside: avoid;
    }
    .location-title {
      display: flex;
      align-items: baseline;
      justify-content: space-between;
      padding-bottom: 6px;
    }
    .location-title p {
      margin-left: 16px;
    }
    .column-titles {
      padding: 5px 6px;
      border-radius: 6px;
      background: var(--background);
      color: var(--secondary);
      font-size: 9px;
    }
    .row {
      padding: 5px 6px;
      border-bottom: 1px solid var(--border);
    }
    .failed-row {
      background: var(--fail-tint);
    }
    .cells {
      display: flex;
    }
    .cells > * {
      flex: none;
      padding-right: 5px;
    }
    .cells > :last-child {
      padding-right: 0;
      text-align: right;
    }
    .row .caption,
    .row .badge,
    .due-date {
      font-size: 8.5px;
    }
    .row .badge {
      padding-top: 0;
      padding-bottom: 0;
      line-height: 14px;
      vertical-align: top;
    }
    .row .badge + .caption {
      margin-top: 1px;
    }
    .row .remark {
      margin-top: 2px;
      font-size: 9px;
    }
    .reading-fail {
      color: var(--fail);
    }
    .reading-notTested {
      color: var(--secondary);
    }
    .due-date {
      line-height: 14px;
    }
    .due-date span {
      display: inline-block;
      min-width: 39px;
    }
  </style>
`;
