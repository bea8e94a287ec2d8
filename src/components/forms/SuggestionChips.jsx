import { useWatch } from 'react-hook-form';
import { createMatchKey } from '../../domain/text';
import { Chip, ChipRow } from '../controls/Chip';

const MAX_SUGGESTION_COUNT = 12;

/** Offers the `suggestions` that contain what has been typed into field `name`. */
export function SuggestionChips({ form, name, suggestions }) {
  const typedKey = createMatchKey(useWatch({ control: form.control, name }));
  const matches = suggestions
    .filter(text => createMatchKey(text).includes(typedKey))
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    matches.length > 0 && (
      <ChipRow>
        {matches.map(text => (
          <Chip
            key={text}
            label={text}
            isSelected={createMatchKey(text) === typedKey}
            onPress={() =>
              form.setValue(name, text, {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        ))}
      </ChipRow>
    )
  );
}
