import { useForm } from 'react-hook-form';
import { Button, FormField } from '../../components';
import {
  CODE_INPUT_PROPS,
  createRule,
  requireText,
} from '../../components/forms/formRules';
import { TextPromptSheet } from '../../components/forms/TextPromptSheet';
import { parseDecimal } from '../../domain/numbers';
import { useDeleteAction } from '../../hooks/useDeleteAction';
import { useFormCommand } from '../../hooks/useFormCommand';
import { listEndpoints } from '../../store/endpoints/lists';
import { LIST_TYPES } from './listTypes';

const FUSE_FIELD_PROPS = {
  inputMode: 'decimal',
  rules: createRule(text =>
    parseDecimal(text) ? null : 'Enter a rating in amps, such as 13',
  ),
};
const CODE_FIELD_PROPS = {
  ...CODE_INPUT_PROPS,
  maxLength: 10,
  rules: createRule(text =>
    /^[A-Za-z0-9]+$/.test(text.trim())
      ? null
      : 'Enter letters or digits, such as P or U1',
  ),
};

export function ListItemSheet({ listItem, onClose }) {
  const { valueLabel, isCode = false } = LIST_TYPES[listItem.listType];
  const form = useForm({ defaultValues: listItem });
  const saveListItem = useFormCommand(listEndpoints.saveListItem, {
    form,
    uniqueField: 'value',
  });
  const requestDeletion = useDeleteAction(listEndpoints.deleteListItem);

  async function removeListItem() {
    if (
      await requestDeletion({
        id: listItem.id,
        name: `“${listItem.value}”`,
        message: 'Saved tests that use it do not change.',
      })
    ) {
      onClose();
    }
  }

  return (
    <TextPromptSheet
      form={form}
      title={listItem.id ? 'Edit entry' : 'New entry'}
      name="value"
      label={valueLabel}
      rules={requireText('Type the entry first')}
      onSave={saveListItem}
      onClose={onClose}
      {...(isCode && CODE_FIELD_PROPS)}
      {...(listItem.listType === 'fuse' && FUSE_FIELD_PROPS)}
    >
      {isCode && <FormField form={form} name="description" label="Meaning" />}
      {listItem.id ? (
        <Button
          variant="dangerOutline"
          icon="trash"
          label="Remove from list"
          onPress={removeListItem}
        />
      ) : null}
    </TextPromptSheet>
  );
}
