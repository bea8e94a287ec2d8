import { formatTestType } from '../../domain/measurementKinds';
import { joinParts } from '../../domain/text';
import { html } from './html';

export function formatApplianceCaption({ make, model, serial, fuseA, tests }) {
  return joinParts(
    formatTestType(tests.at(-1).testType),
    fuseA && `${fuseA}\u00A0A\u00A0fuse`,
    [make, model].filter(Boolean).join(' '),
    serial && `Serial\u00A0${serial}`,
  );
}

function renderRemark(label, text) {
  return (
    text &&
    html`<p class="remark"><span class="secondary">${label}:</span> ${text}</p>`
  );
}

export function renderRemarks({ repairs, notes }) {
  return [
    renderRemark('Action', joinParts(...repairs)),
    renderRemark('Note', notes),
  ];
}
