import { Banner } from '../../components';
import { useServices } from '../../context/ServicesProvider';

export function ConnectionErrorBanner({ error }) {
  const { system } = useServices();
  return (
    <Banner
      tone="fail"
      icon="bluetoothOff"
      message={
        error.userMessage ??
        'Bluetooth did not respond. Switch it off and on, then try again.'
      }
      actions={
        error.code === 'denied' && [
          { label: 'Open Settings', onPress: system.openSettings },
        ]
      }
    />
  );
}
