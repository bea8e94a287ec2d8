import { View } from 'react-native';
import { Chip, Field, PickerSheet } from '../../components';
import { useTheme } from '../../context/ColorSchemeProvider';
import {
  useChooseDescription,
  useDescriptionOptions,
} from '../../hooks/useDescriptions';
import { useDisclosure } from '../../hooks/useDisclosure';

const TILE_COUNT = 5;

export function DescriptionTiles({ testDraft, error }) {
  const { tw } = useTheme();
  const picker = useDisclosure();
  const { options, rankedOptions } = useDescriptionOptions();
  const chooseDescription = useChooseDescription(testDraft);
  const { description } = testDraft;
  const tiles = rankedOptions.slice(0, TILE_COUNT).map(({ value }) => value);
  const isOtherSelected = description !== '' && !tiles.includes(description);
  const tileProps = {
    numberOfLines: 2,
    style: tw`min-h-12 max-w-full grow basis-[30%] gap-0.5 rounded-xl px-1`,
  };

  // A known appliance keeps its own description and settings.
  if (testDraft.applianceUuid) {
    return null;
  }
  return (
    <Field error={error}>
      <View
        role="radiogroup"
        aria-label="Description"
        style={tw`flex-row flex-wrap gap-2`}
      >
        {tiles.map(tile => (
          <Chip
            key={tile}
            role="radio"
            aria-checked={tile === description}
            label={tile}
            isSelected={tile === description}
            onPress={() => chooseDescription(tile)}
            {...tileProps}
          />
        ))}
        <Chip
          label={isOtherSelected ? description : 'Other'}
          trailingIcon="chevronDown"
          isSelected={isOtherSelected}
          onPress={picker.open}
          {...tileProps}
        />
      </View>
      {picker.isOpen && (
        <PickerSheet
          title="Description"
          allowsFreeText
          options={options}
          value={description}
          onSelect={chooseDescription}
          onClose={picker.close}
        />
      )}
    </Field>
  );
}
