import { useRef, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Banner, Button, Field, FormField, FormScreen } from '../../components';
import { requireText } from '../../components/forms/formRules';
import { useTheme } from '../../context/ColorSchemeProvider';
import { useServices } from '../../context/ServicesProvider';
import { formatDateRange } from '../../domain/dates';
import { formatCount, joinParts } from '../../domain/text';
import { useCommand } from '../../hooks/useCommand';
import { useSite } from '../../hooks/useSite';
import { jobEndpoints } from '../../store/endpoints/jobs';

export function SignatureScreen({ route }) {
  const { totals, outstandingCount, ...signedJob } = route.params;
  const { tw, colors } = useTheme();
  const { SignaturePad } = useServices();
  const site = useSite(signedJob.siteId);
  const padRef = useRef(null);
  const [isDrawing, setIsDrawing] = useState(false);
  const form = useForm({ defaultValues: { signerName: '', hasInk: false } });
  const ink = useController({
    control: form.control,
    name: 'hasInk',
    rules: { required: 'Sign in the box first' },
  });
  const saveSignature = useCommand(
    jobEndpoints.saveSignature,
    'Signature not saved',
  );

  async function submitSignature({ signerName }) {
    const imageBase64 = await padRef.current.readSignature().catch(() => null);
    if (imageBase64 === null) {
      const error = {
        message: 'The signature was not captured. Clear it and sign again.',
      };
      form.setError('hasInk', error);
      return { error };
    }
    return saveSignature({ ...signedJob, signerName, imageBase64 });
  }

  function endStroke() {
    setIsDrawing(false);
    ink.field.onChange(true);
  }

  function clearPad() {
    padRef.current.clear();
    ink.field.onChange(false);
  }

  return (
    <FormScreen
      form={form}
      title="Customer Signature"
      submitLabel="Save signature"
      scrollEnabled={!isDrawing}
      onSave={submitSignature}
    >
      <Banner
        icon="clipboard"
        title={joinParts(
          `${formatCount(totals.applianceCount, 'appliance')} tested`,
          `${totals.failedCount} failed`,
        )}
        message={joinParts(
          site?.name,
          formatDateRange(signedJob.dateRange),
          outstandingCount > 0 && `${outstandingCount} not found or not tested`,
        )}
      />
      <FormField
        form={form}
        name="signerName"
        label="Name of the person signing"
        autoCapitalize="words"
        returnKeyType="done"
        rules={requireText('Enter the signer’s name')}
      />
      <Field
        label="Sign to confirm that this work was done"
        error={ink.fieldState.error?.message}
      >
        <View
          style={tw`aspect-17/10 overflow-hidden rounded-2xl border border-inputBorder bg-paper`}
        >
          <SignaturePad
            ref={padRef}
            inkColor={colors.ink}
            backgroundColor={colors.paper}
            onStrokeStart={() => setIsDrawing(true)}
            onStrokeEnd={endStroke}
          />
        </View>
      </Field>
      <Button
        variant="link"
        isCompact
        icon="undo"
        label="Clear signature"
        onPress={clearPad}
      />
    </FormScreen>
  );
}
