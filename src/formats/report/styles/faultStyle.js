import { html } from '../html';

export const FAULT_STYLE = html`
  <style>
    .fault {
      margin-bottom: 12px;
      border: 1px solid var(--border);
      border-radius: 12px;
      break-inside: avoid;
    }
    .fault header {
      display: flex;
      align-items: center;
      padding: 10px 14px;
      border-radius: 11px 11px 0 0;
      background: var(--tint);
    }
    .fault header > :first-child,
    .event-details {
      flex: 1;
      min-width: 0;
    }
    .fault .badge {
      margin-left: 16px;
      border: 1px solid var(--status);
    }
    .event {
      display: flex;
      margin: 0 14px;
      padding: 10px 0;
    }
    .event + .event {
      border-top: 1px solid var(--border);
    }
    .event-date {
      width: 84px;
    }
    .photo {
      display: inline-block;
      position: relative;
      margin: 8px 8px 0 0;
      vertical-align: top;
    }
    .photo + p {
      margin-top: 6px;
    }
    .photo > * {
      position: absolute;
      top: 0;
      left: 0;
      width: 100%;
      height: 100%;
      border-radius: 8px;
    }
    .photo .outline {
      stroke: var(--text);
    }
  </style>
`;
