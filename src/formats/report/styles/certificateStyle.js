import { html } from '../html';

// The minimum height fits the page in WebKit, which prints lengths 7% larger.
// The banner and the gaps share whatever height the content leaves.
export const CERTIFICATE_STYLE = html`
  <style>
    .certificate {
      display: flex;
      flex-direction: column;
      min-height: 248mm;
      font-size: 12px;
    }
    .certificate h3 {
      margin: 2px 0;
      font-size: 15px;
    }
    .certificate .columns,
    .results {
      flex-grow: 1;
      margin-top: 18px;
    }
    .certificate table {
      margin-top: 16px;
    }
    .sign-off {
      flex-wrap: wrap;
      align-content: flex-end;
    }
    .letterhead {
      display: flex;
      align-items: center;
      margin-bottom: 18px;
    }
    .letterhead img {
      max-width: 160px;
      max-height: 52px;
      margin-right: 12px;
    }
    .letterhead h3 {
      flex: 1;
    }
    .contact {
      max-width: 45%;
      margin-left: 16px;
      font-size: 10px;
      text-align: right;
    }

    .banner {
      display: flex;
      flex: 3 0 auto;
      flex-direction: column;
      justify-content: center;
      position: relative;
      overflow: hidden;
      padding: 18px 26px;
      border-radius: 16px 16px 0 0;
      background: var(--primary);
      color: var(--paper);
    }
    .banner .label {
      color: inherit;
      font-size: 11px;
    }
    h1 {
      margin-top: 8px;
      font-size: 34px;
      line-height: 1.12;
    }
    .emblem {
      position: absolute;
      top: calc(50% - 150px);
      right: -55px;
      width: 300px;
      height: 300px;
    }
    .emblem circle {
      stroke: currentColor;
    }
    .emblem rect {
      fill: currentColor;
    }
    .facts {
      display: flex;
      justify-content: space-between;
      padding: 14px 26px;
      border-radius: 0 0 16px 16px;
      background: var(--accent-tint);
      font-size: 13px;
    }

    .results {
      break-inside: avoid;
    }
    .bar,
    .tiles {
      display: flex;
      margin: 8px 0 10px;
    }
    .bar > * {
      min-width: 8px;
      height: 8px;
      border-radius: 4px;
      background: var(--status);
    }
    .bar > .pass {
      background: var(--pass-bar);
    }
    .bar > * + * {
      margin-left: 3px;
    }
    .tile {
      flex: 1;
      padding: 11px 13px;
      border: 1.5px solid var(--tint);
      border-radius: 12px;
      background: var(--tint);
      color: var(--status);
    }
    .tile + .tile {
      margin-left: 10px;
    }
    .tile.fail {
      border-color: var(--status);
    }
    .tile-count {
      font-size: 30px;
      line-height: 1.2;
    }
    .notice {
      display: flex;
      align-items: center;
      margin-top: 6px;
      color: var(--status);
    }
    .notice > p {
      margin-left: 7px;
    }
    .notice-icon {
      width: 18px;
      border-radius: 9px;
      background: var(--status);
      color: var(--paper);
      line-height: 18px;
      text-align: center;
    }

    .signature-line {
      display: flex;
      align-items: flex-end;
      min-height: 68px;
      margin-bottom: 5px;
      padding-bottom: 3px;
      border-bottom: 1px solid var(--text);
    }
    .signature-line img {
      max-width: 100%;
      max-height: 64px;
    }
    .statement {
      margin-top: 18px;
    }
  </style>
`;
