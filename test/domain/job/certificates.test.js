import { formatCertificateNumber } from '../../../src/domain/job/certificates';

test.each([
  [42, 1, 'PAT-0042'],
  [42, 2, 'PAT-0042 rev 2'],
  [123456, 1, 'PAT-123456'],
])(
  'formatCertificateNumber formats number %i, revision %i as %s',
  (certificateNumber, revision, expectedText) => {
    expect(formatCertificateNumber({ certificateNumber, revision })).toBe(
      expectedText,
    );
  },
);
