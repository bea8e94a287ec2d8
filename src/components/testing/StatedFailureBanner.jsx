import { Banner } from '..';

const NOTICES = {
  tester: {
    title: 'The tester reported a fail',
    message:
      'This test fails whatever its rows show. Only another run can pass it.',
  },
  file: {
    title: 'Imported as a fail',
    message:
      'The file stated this outcome, so editing cannot turn it into a pass.',
  },
};

export function StatedFailureBanner({ statedFailure }) {
  return statedFailure ? (
    <Banner tone="fail" {...NOTICES[statedFailure]} />
  ) : null;
}
