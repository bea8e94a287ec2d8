import { html } from '../html';

/** `reference` is printed inside a CSS string, so it must hold no user text. */
export function renderBaseStyle({ colors, reference }) {
  return html`
    <style>
      @page {
        size: A4;
        margin: 14mm;
      }
      @page {
        color: ${colors.textSecondary};
        font: 9px Inter-Regular, Roboto, Arial, sans-serif;
        @bottom-left {
          content: '${reference}';
        }
        @bottom-right {
          content: 'Page ' counter(page) ' of ' counter(pages);
        }
      }
      * {
        box-sizing: border-box;
        margin: 0;
        padding: 0;
      }
      body {
        --system-fonts: -apple-system, Roboto, Arial, sans-serif;
        --paper: ${colors.paper};
        --text: ${colors.text};
        --secondary: ${colors.textSecondary};
        --background: ${colors.background};
        --border: ${colors.inputBorder};
        --primary: ${colors.primary};
        --accent-tint: ${colors.accentTint};
        --pass-bar: ${colors.passBar};
        --fail: ${colors.fail};
        --fail-tint: ${colors.failTint};
        color: var(--text);
        font: 11px/1.45 Inter-Regular, var(--system-fonts);
        font-synthesis: none;
        overflow-wrap: break-word;
        -webkit-print-color-adjust: exact;
        print-color-adjust: exact;
        -webkit-text-size-adjust: none;
      }
      /* font-weight is for the fallback: Android's WebView has no app fonts. */
      h1,
      h2,
      .tile-count {
        font-family: Inter-Bold, var(--system-fonts);
        font-weight: 700;
        letter-spacing: -0.02em;
        word-spacing: 0.06em;
      }
      h3,
      .strong,
      .label,
      .badge,
      .column-titles,
      .reading-fail {
        font-family: Inter-SemiBold, var(--system-fonts);
        font-weight: 600;
      }
      h2 {
        font-size: 20px;
      }
      h3 {
        min-width: 0;
        font-size: 13px;
        line-height: 1.3;
      }
      .label {
        color: var(--secondary);
        font-size: 9px;
        letter-spacing: 0.06em;
        text-transform: uppercase;
      }
      .secondary,
      .caption {
        color: var(--secondary);
      }
      .caption {
        font-size: 9.5px;
      }
      .no-wrap {
        white-space: nowrap;
      }

      .pass {
        --status: ${colors.pass};
        --tint: ${colors.passTint};
      }
      .visualOnly {
        --status: ${colors.accent};
        --tint: ${colors.accentTint};
      }
      .repaired {
        --status: ${colors.purple};
        --tint: ${colors.purpleTint};
      }
      .fail {
        --status: var(--fail);
        --tint: var(--fail-tint);
      }
      .warning {
        --status: ${colors.warning};
        --tint: ${colors.warningTint};
      }
      .empty {
        --status: var(--secondary);
        --tint: var(--background);
      }
      svg {
        fill: none;
        stroke-linecap: round;
        stroke-linejoin: round;
      }
      .icon {
        width: 1.1em;
        height: 1.1em;
        stroke: currentColor;
        stroke-width: 2;
        vertical-align: -0.18em;
      }
      .badge {
        display: inline-block;
        padding: 0.15em 0.7em;
        border-radius: 1em;
        background: var(--tint);
        color: var(--status);
        white-space: nowrap;
      }
      .badge.fail {
        background: var(--status);
        color: var(--paper);
      }

      .new-page {
        break-before: page;
      }
      .appendix {
        margin-top: 32px;
        break-inside: avoid;
      }
      .section-header {
        padding-bottom: 12px;
        break-inside: avoid;
        break-after: avoid;
      }
      .section-title {
        display: flex;
        align-items: baseline;
        justify-content: space-between;
        margin-bottom: 8px;
        padding-bottom: 5px;
        border-bottom: 2px solid var(--primary);
      }
      .columns {
        display: flex;
        justify-content: space-between;
        break-inside: avoid;
      }
      .columns > * {
        width: 48%;
      }
    </style>
  `;
}
