import { useRef } from 'react';
import { View } from 'react-native';
import { PickerField, TextField } from '..';
import { useTheme } from '../../context/ColorSchemeProvider';
import { useListItems } from '../../hooks/useListItems';
import { CODE_INPUT_PROPS } from '../forms/formRules';
import { ScanButton } from '../scanner/ScanButton';

/** The optional details of an appliance. `onChange` receives the changed fields. */
export function ExtraInfoFields({ values, errors, onChange }) {
  const { tw } = useTheme();
  const modelRef = useRef(null);
  const serialRef = useRef(null);
  const fuseOptions = useListItems('fuse').map(({ value }) => ({
    value,
    label: `${value} A`,
  }));
  const bindField = field => ({
    value: values[field],
    error: errors[field],
    onChangeText: text => onChange({ [field]: text }),
  });
  const focusOnReturn = ref => ({
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => ref.current.focus(),
  });

  return (
    <>
      <View style={tw`flex-row gap-3`}>
        <TextField
          label="Make"
          style={tw`flex-1`}
          {...bindField('make')}
          {...focusOnReturn(modelRef)}
        />
        <TextField
          label="Model"
          ref={modelRef}
          autoCorrect={false}
          style={tw`flex-1`}
          {...bindField('model')}
          {...focusOnReturn(serialRef)}
        />
      </View>
      <TextField
        label="Serial number"
        ref={serialRef}
        suffix={
          <ScanButton
            label="Scan serial number"
            scannerTitle="Scan the serial number"
            iconSize={20}
            onScan={serial => onChange({ serial })}
          />
        }
        {...CODE_INPUT_PROPS}
        {...bindField('serial')}
      />
      <View style={tw`flex-row gap-3`}>
        <PickerField
          label="Fuse"
          allowsFreeText
          clearLabel="Not recorded"
          options={fuseOptions}
          value={values.fuseText}
          error={errors.fuseText}
          onChange={fuseText => onChange({ fuseText: fuseText ?? '' })}
          style={tw`flex-1`}
        />
        <TextField
          label="Price (£)"
          inputMode="decimal"
          style={tw`flex-1`}
          {...bindField('priceText')}
        />
      </View>
      <TextField
        label="Appliance notes"
        hint="Private: left out of the customer’s summary and certificate."
        multiline
        {...bindField('applianceNotes')}
      />
    </>
  );
}
