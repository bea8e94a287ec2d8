import { useDispatch, useSelector } from 'react-redux';
import { updateSettings } from '../store/settingsSlice';

export function useSettings() {
  return useSelector(state => state.settings);
}

/** Subscribes to one setting, so that other changes cause no render. */
export function useSetting(name) {
  return useSelector(state => state.settings[name]);
}

export function useUpdateSettings() {
  const dispatch = useDispatch();
  return changes => dispatch(updateSettings(changes));
}
