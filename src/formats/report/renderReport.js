import { formatCertificateNumber } from '../../domain/job/certificates';
import { renderCertificateSection } from './certificateSection';
import { renderFaultsSection } from './faultsSection';
import { html } from './html';
import { renderOutstandingSection } from './outstandingSection';
import { renderRegisterSection } from './registerSection';
import { renderBaseStyle } from './styles/baseStyle';
import { CERTIFICATE_STYLE } from './styles/certificateStyle';
import { FAULT_STYLE } from './styles/faultStyle';
import { TABLE_STYLE } from './styles/tableStyle';
import { renderWorkSection } from './workSection';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; font-src 'self' data:; style-src 'unsafe-inline'";

/**
 * Returns the HTML document of a `report` row. `content` comes from
 * buildReportContent, and `images` maps its file paths to data URLs.
 */
export function renderReport({ report, content, images, colors }) {
  const reference = `Certificate ${formatCertificateNumber(report)}`;
  const sections = [
    renderCertificateSection({ report, content, images }),
    renderFaultsSection({ content, images, reference }),
    renderRegisterSection({ content, reference }),
    renderOutstandingSection({ content, reference }),
    renderWorkSection({ content, reference }),
  ];
  return html`<!DOCTYPE html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="${CONTENT_SECURITY_POLICY}"
        />
        <title>${reference}</title>
        ${renderBaseStyle({ colors, reference })}
        ${[TABLE_STYLE, CERTIFICATE_STYLE, FAULT_STYLE]}
      </head>
      <body>
        ${sections}
      </body>
    </html>`.toString();
}
