import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button, Field, FormField, FormScreen } from '../../components';
import { ContactFields } from '../../components/forms/ContactFields';
import { trimValues } from '../../components/forms/formRules';
import { StoredImage } from '../../components/photos/StoredImage';
import { useTheme } from '../../context/ColorSchemeProvider';
import { useCommand } from '../../hooks/useCommand';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { jobEndpoints } from '../../store/endpoints/jobs';

function LogoField({ form }) {
  const { tw } = useTheme();
  const { field } = useController({ control: form.control, name: 'logoPath' });
  const pickLogo = useCommand(jobEndpoints.pickLogo, 'Logo not added');
  const hasLogo = field.value !== null;

  async function chooseLogo() {
    const { data: logoPath } = await pickLogo();
    if (logoPath) {
      field.onChange(logoPath);
    }
  }

  return (
    <Field label="Logo">
      <View style={tw`flex-row flex-wrap items-center gap-2`}>
        {hasLogo && (
          <StoredImage
            filePath={field.value}
            label="Business logo"
            style={tw`h-20 w-20 rounded-xl border border-border bg-paper p-2`}
          />
        )}
        <Button
          variant="outline"
          isCompact
          icon="image"
          label={hasLogo ? 'Change' : 'Choose a logo'}
          onPress={chooseLogo}
          style={tw`grow`}
        />
        {hasLogo && (
          <Button
            variant="dangerOutline"
            isCompact
            label="Remove"
            onPress={() => field.onChange(null)}
          />
        )}
      </View>
    </Field>
  );
}

export function BusinessScreen() {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const form = useForm({
    defaultValues: {
      ...settings.business,
      engineerName: settings.engineerName,
    },
  });

  function saveDetails(values) {
    const { engineerName, ...business } = trimValues(values);
    updateSettings({ engineerName, business });
  }

  return (
    <FormScreen form={form} title="Business and Engineer" onSave={saveDetails}>
      <FormField
        form={form}
        name="engineerName"
        label="Engineer’s name"
        nextName="name"
        hint="Each test keeps the name that it was saved with."
        autoCapitalize="words"
      />
      <FormField
        form={form}
        name="name"
        label="Business name"
        nextName="phone"
        autoCapitalize="words"
      />
      <ContactFields form={form} />
      <LogoField form={form} />
    </FormScreen>
  );
}
