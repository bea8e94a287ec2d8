import {
  buildArrowPath,
  fitImageSize,
  getArrowStrokeWidth,
} from '../../domain/arrows';
import { formatDate } from '../../domain/dates';
import { getDisplayStatus } from '../../domain/outcome';
import {
  formatApplianceTitle,
  formatCount,
  joinParts,
} from '../../domain/text';
import { formatApplianceCaption, renderRemarks } from './applianceDetails';
import { renderSectionHeader, renderStatusBadge } from './elements';
import { html } from './html';

const PHOTO_BOUNDS_PIXELS = { width: 250, height: 188 };
// The outline keeps an arrow of any colour visible in greyscale.
const ARROW_OUTLINE_PIXELS = 2;

const EVENT_LABELS = {
  fail: 'Failed',
  pass: 'Passed',
  visualOnly: 'Inspected',
};
const PASS_DESCRIPTIONS = {
  pass: 'Visual inspection and electrical test',
  visualOnly: 'Visual inspection only',
};

function renderArrow(arrow, size) {
  const path = buildArrowPath(arrow, size);
  const width = getArrowStrokeWidth(size);
  const outlineWidth = width + ARROW_OUTLINE_PIXELS;
  return html`
    <path d="${path}" class="outline" stroke-width="${outlineWidth}" />
    <path d="${path}" stroke="${arrow.colour}" stroke-width="${width}" />
  `;
}

function renderPhoto(photo, images) {
  const size = fitImageSize(photo, PHOTO_BOUNDS_PIXELS);
  return html`
    <div class="photo" style="width: ${size.width}px; height: ${size.height}px">
      <img src="${images.get(photo.filePath)}" alt="Photo of the appliance" />
      <svg viewBox="0 0 ${size.width} ${size.height}">
        ${photo.arrows.map(arrow => renderArrow(arrow, size))}
      </svg>
    </div>
  `;
}

function renderPhotos(photos, images) {
  const includedPhotos = photos.filter(photo => images.has(photo.filePath));
  const omittedCount = photos.length - includedPhotos.length;
  return [
    includedPhotos.map(photo => renderPhoto(photo, images)),
    omittedCount > 0 &&
      html`<p class="secondary">
        ${formatCount(omittedCount, 'photo')} could not be included.
      </p>`,
  ];
}

const renderReason = reason => html`<p class="strong">${reason}</p>`;

/** The card of an appliance that is still failed never says "Passed". */
function getEventLabel(test, applianceStatus) {
  const testStatus = getDisplayStatus(test);
  return testStatus === 'pass' && applianceStatus === 'fail'
    ? 'Tested'
    : EVENT_LABELS[testStatus];
}

function renderTest(test, applianceStatus, images) {
  return html`
    <div class="event">
      <div class="event-date">
        <p class="strong">${getEventLabel(test, applianceStatus)}</p>
        <p class="caption">${formatDate(test.testDate)}</p>
      </div>
      <div class="event-details">
        <p>${PASS_DESCRIPTIONS[getDisplayStatus(test)]}</p>
        ${test.failureReasons.map(renderReason)} ${renderRemarks(test)}
        ${renderPhotos(test.photos, images)}
      </div>
    </div>
  `;
}

function renderEarlierFailure(reason) {
  return html`
    <div class="event">
      <p class="event-date strong">Unresolved</p>
      <div class="event-details">${renderReason(reason)}</div>
    </div>
  `;
}

function renderFault(appliance, images) {
  const { status, locationName, tests, earlierFailureReason } = appliance;
  return html`
    <article class="fault">
      <header class="${status}">
        <div>
          <h3>${formatApplianceTitle(appliance)}</h3>
          <p class="secondary">
            ${joinParts(locationName, formatApplianceCaption(appliance))}
          </p>
        </div>
        ${renderStatusBadge(status)}
      </header>
      ${tests.map(test => renderTest(test, status, images))}
      ${earlierFailureReason && renderEarlierFailure(earlierFailureReason)}
    </article>
  `;
}

export function renderFaultsSection({ content, images, reference }) {
  const appliances = content.appliances.filter(({ hasFault }) => hasFault);
  if (appliances.length === 0) {
    return null;
  }
  const header = renderSectionHeader({
    title: 'Faults and repairs',
    introduction:
      'An appliance marked Fail must not be used until it has been repaired and has passed a retest.',
    reference,
  });
  return html`
    <section class="new-page">
      ${header} ${appliances.map(appliance => renderFault(appliance, images))}
    </section>
  `;
}
