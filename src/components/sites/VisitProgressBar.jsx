import { ProgressBar } from '..';

export function formatVisitProgress({ doneCount, toDoCount }) {
  const totalCount = doneCount + toDoCount;
  return totalCount === 0
    ? 'Nothing due'
    : `${doneCount} of ${totalCount} tested`;
}

export function VisitProgressBar({
  progress: { doneCount, toDoCount, failedCount },
}) {
  const totalCount = Math.max(doneCount + toDoCount, 1);
  return (
    <ProgressBar
      label="Visit progress"
      segments={[
        { fraction: (doneCount - failedCount) / totalCount, color: 'passBar' },
        { fraction: failedCount / totalCount, color: 'failBorder' },
      ]}
    />
  );
}
