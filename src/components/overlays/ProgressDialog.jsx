import { Button } from '../controls/Button';
import { ProgressBar } from '../display/ProgressBar';
import { Text } from '../display/Text';
import { DialogFrame } from './DialogFrame';

const ignoreDismissal = () => {};

/** Shows a `task` from useLongCommand while it runs. Only Cancel stops it. */
export function ProgressDialog({ title, task, isCancellable = true }) {
  return (
    task && (
      <DialogFrame title={title} onClose={ignoreDismissal}>
        <ProgressBar
          label={title}
          segments={[{ fraction: task.progress, color: 'primary' }]}
        />
        <Text variant="secondary">{Math.round(task.progress * 100)}% done</Text>
        {isCancellable && (
          <Button variant="outline" label="Cancel" onPress={task.cancel} />
        )}
      </DialogFrame>
    )
  );
}
