import { useSelector } from 'react-redux';
import { CannotOpenScreen } from '../screens/Startup/CannotOpenScreen';
import { LaunchScreen } from '../screens/Startup/LaunchScreen';
import { BackgroundTasks } from './BackgroundTasks';
import { RootNavigator } from './RootNavigator';

export function StartupGate() {
  const status = useSelector(state => state.startup.status);
  if (status === 'loading') {
    return <LaunchScreen />;
  }
  if (status === 'failed') {
    return <CannotOpenScreen />;
  }
  return (
    <>
      <RootNavigator />
      <BackgroundTasks />
    </>
  );
}
