import { FormField } from './FormField';
import { FormSheet } from './FormSheet';

/** A FormSheet around one focused field, which Return submits. */
export function TextPromptSheet({
  form,
  title,
  submitLabel,
  onSave,
  onClose,
  children,
  ...fieldProps
}) {
  const submitForm = form.handleSubmit(async values => {
    const result = await onSave(values);
    if (!result?.error) {
      onClose();
    }
  });

  return (
    <FormSheet
      form={form}
      title={title}
      submitLabel={submitLabel}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormField
        form={form}
        autoFocus
        onSubmitEditing={submitForm}
        {...fieldProps}
      />
      {children}
    </FormSheet>
  );
}
