import { useController } from 'react-hook-form';
import { TextField } from './TextField';

/** A TextField bound to `form`. Return moves to the field named `nextName`. */
export function FormField({ form, name, rules, nextName, ...props }) {
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules,
  });
  const returnKeyProps = nextName && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...returnKeyProps}
      {...props}
    />
  );
}
