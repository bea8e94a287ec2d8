import { useDispatch } from 'react-redux';
import { EmptyState, Screen, ScrollContent } from '../../components';
import { recordRecovery } from '../../store/startupSlice';

export function RecoveryScreen({ resetErrorBoundary }) {
  const dispatch = useDispatch();

  function returnHome() {
    dispatch(recordRecovery());
    resetErrorBoundary();
  }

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
              label: 'Go to Home',
              onPress: returnHome,
            },
          ]}
        />
      </ScrollContent>
    </Screen>
  );
}
