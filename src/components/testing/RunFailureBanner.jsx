import { Banner, Button } from '..';
import { getUserMessage } from '../../hooks/useCommand';

export function RunFailureBanner({ failure, canRetry, onRetry }) {
  return (
    failure && (
      <Banner
        tone="fail"
        icon="bluetoothOff"
        message={getUserMessage(failure.error)}
        accessory={
          <Button
            variant="outline"
            isCompact
            label="Retry"
            disabled={!canRetry}
            onPress={onRetry}
          />
        }
      />
    )
  );
}
