import { useNavigation } from '@react-navigation/native';
import { ListCard, ListRow, Section, StatusBadge } from '../../components';
import {
  formatApplianceTitle,
  formatInteger,
  joinParts,
} from '../../domain/text';

const MAX_LISTED_COUNT = 3;

export function OutstandingList({ appliances }) {
  const navigation = useNavigation();
  const unlistedCount = appliances.length - MAX_LISTED_COUNT;

  return (
    <Section title={joinParts('Outstanding', formatInteger(appliances.length))}>
      <ListCard>
        {appliances.slice(0, MAX_LISTED_COUNT).map(appliance => (
          <ListRow
            key={appliance.id}
            title={formatApplianceTitle(appliance)}
            titleVariant="body"
            subtitle={appliance.locationName}
            accessory={
              <StatusBadge status={appliance.absenceReason ?? 'notTested'} />
            }
          />
        ))}
        <ListRow
          title={
            unlistedCount > 0
              ? `${formatInteger(unlistedCount)} more in Retests`
              : 'Open Retests'
          }
          onPress={() =>
            navigation.navigate('Retests', undefined, { pop: true })
          }
        />
      </ListCard>
    </Section>
  );
}
