import { useState } from 'react';
import { Banner, Button, ChipGroup, Field, Text, TextField } from '..';
import { useTheme } from '../../context/ColorSchemeProvider';
import {
  CABLE_AREAS_MM2,
  calculateCableResistance,
  isRcdRecommended,
  isValidCableLength,
  MAX_CABLE_LENGTH_METRES,
  MIN_CABLE_LENGTH_METRES,
} from '../../domain/cableResistance';
import { parseDecimal } from '../../domain/numbers';
import { FigureCard } from './FigureCard';

const formatOhms = ohms => (ohms === undefined ? '–' : `${ohms.toFixed(2)} Ω`);

/** With `onApply(cable)`, it ends in a button that sets the earth bond limit. */
export function ResistanceCalculator({ initialCable, onApply }) {
  const { tw } = useTheme();
  const [areaMm2, setAreaMm2] = useState(initialCable?.areaMm2 ?? 1.25);
  const [lengthText, setLengthText] = useState(
    String(initialCable?.lengthMetres ?? ''),
  );
  const cable = { areaMm2, lengthMetres: parseDecimal(lengthText) };
  const result = isValidCableLength(cable.lengthMetres)
    ? calculateCableResistance(cable)
    : null;

  return (
    <>
      <FigureCard
        figures={{
          'Cable resistance': formatOhms(result?.resistanceOhms),
          'Earth bond limit': formatOhms(result?.earthLimitOhms),
        }}
      />
      <Field label="Cross-sectional area (mm²)">
        <ChipGroup
          label="Cross-sectional area"
          options={CABLE_AREAS_MM2.map(value => ({
            value,
            label: String(value),
          }))}
          value={areaMm2}
          onChange={setAreaMm2}
          chipStyle={tw`grow basis-[21%] px-1`}
        />
      </Field>
      <TextField
        label="Length (m)"
        inputMode="decimal"
        variant="reading"
        selectsAllOnFocus
        value={lengthText}
        onChangeText={setLengthText}
        error={
          lengthText !== '' &&
          !result &&
          `Enter a length between ${MIN_CABLE_LENGTH_METRES} and ${MAX_CABLE_LENGTH_METRES} m`
        }
      />
      {result && isRcdRecommended(cable) && (
        <Banner
          tone="warning"
          message="An extension lead this long should have a 30 mA RCD."
        />
      )}
      {onApply ? (
        <Button
          label="Set earth bond limit"
          disabled={!result}
          onPress={() => onApply(cable)}
        />
      ) : (
        <Text variant="secondary">
          Resistance is 0.0172 × length ÷ area. The limit adds 0.10 Ω.
        </Text>
      )}
    </>
  );
}
