import { useState } from 'react';
import { Banner, Button, ChipGroup, Field, Text } from '..';
import {
  ENVIRONMENTS,
  PORTABILITIES,
  suggestRetestPeriods,
} from '../../domain/retestRisk';
import { formatCount } from '../../domain/text';
import { FigureCard } from './FigureCard';

const QUESTIONS = [
  {
    name: 'testType',
    label: 'Equipment category',
    answers: { ClassI: 'Class I, lead or PRCD', ClassII: 'Class II' },
  },
  { name: 'environment', label: 'Environment', answers: ENVIRONMENTS },
  {
    name: 'userType',
    label: 'Used by',
    answers: { user: 'Staff', public: 'The public' },
  },
  { name: 'portability', label: 'Portability', answers: PORTABILITIES },
];

/** With `onApply(periods)`, it ends in a button that takes the suggestion. */
export function RiskCalculator({ testType, onApply }) {
  const [inputs, setInputs] = useState({
    testType: testType === 'ClassII' ? 'ClassII' : 'ClassI',
    environment: 'office',
    userType: 'user',
    portability: 'portable',
  });
  const { sources, notes, ...periods } = suggestRetestPeriods(inputs);

  return (
    <>
      <FigureCard
        figures={{
          'Visual inspection': formatCount(periods.visualRetestMonths, 'month'),
          'Electrical test': formatCount(
            periods.electricalRetestMonths,
            'month',
          ),
        }}
      />
      <Text variant="secondary">
        A suggestion from the 4th edition table: {sources.join('; ')}.
      </Text>
      {QUESTIONS.map(({ name, label, answers }) => (
        <Field key={name} label={label}>
          <ChipGroup
            label={label}
            options={Object.entries(answers).map(([value, text]) => ({
              value,
              label: text,
            }))}
            value={inputs[name]}
            onChange={value => setInputs({ ...inputs, [name]: value })}
          />
        </Field>
      ))}
      {notes.map(note => (
        <Banner key={note} message={note} />
      ))}
      {onApply && (
        <Button label="Use these periods" onPress={() => onApply(periods)} />
      )}
    </>
  );
}
