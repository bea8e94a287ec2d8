import { EmptyState, Screen, ScrollContent } from '../../components';

export function RecoveryScreen({ resetErrorBoundary }) {
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="alert"
          tone="warning"
          title="That screen stopped working"
          message="Your saved records and any unfinished test are still on this phone."
          actions={[
            {
              label: 'Reopen Plugmark',
              icon: 'retry',
              onPress: resetErrorBoundary,
            },
          ]}
        />
      </ScrollContent>
    </Screen>
  );
}
