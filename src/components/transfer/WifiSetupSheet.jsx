import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { FormField, FormSheet } from '..';
import { findTransferAddressError } from '../../domain/transferAddress';
import { useSettings } from '../../hooks/useSettings';
import { updateSettings } from '../../store/settingsSlice';
import { updateWifiState } from '../../store/wifiSlice';
import {
  createRule,
  trimValues,
  VERBATIM_INPUT_PROPS,
} from '../forms/formRules';

export function WifiSetupSheet({ submitLabel, onSaved, onClose }) {
  const dispatch = useDispatch();
  const { wifiAddress, wifiUserName } = useSettings();
  const form = useForm({
    defaultValues: {
      wifiAddress,
      wifiUserName,
      password: useSelector(state => state.wifi.password),
    },
  });

  const submitForm = form.handleSubmit(({ password, ...storedValues }) => {
    dispatch(updateSettings(trimValues(storedValues)));
    dispatch(updateWifiState({ password, failureMessage: null }));
    onClose();
    onSaved?.();
  });

  return (
    <FormSheet
      form={form}
      title="Wi-Fi transfer"
      submitLabel={submitLabel}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="wifiAddress"
        label="Address"
        nextName="wifiUserName"
        inputMode="url"
        placeholder="office-pc.local:8080/pat"
        hint="Your desktop package’s address, or any WebDAV folder."
        rules={createRule(findTransferAddressError)}
        {...VERBATIM_INPUT_PROPS}
      />
      <FormField
        form={form}
        name="wifiUserName"
        label="User name, if it needs one"
        nextName="password"
        {...VERBATIM_INPUT_PROPS}
      />
      <FormField
        form={form}
        name="password"
        label="Password"
        secureTextEntry
        hint="Never stored. It is forgotten when Plugmark closes."
        onSubmitEditing={submitForm}
        {...VERBATIM_INPUT_PROPS}
      />
    </FormSheet>
  );
}
