import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { CardList, EmptyState, IconButton, Text } from '../../components';
import { RecordCard } from '../../components/records/RecordCard';
import { useTheme } from '../../context/ColorSchemeProvider';
import { groupItems } from '../../domain/collections';
import { formatDate } from '../../domain/dates';
import { getDueStatus } from '../../domain/dueDates';
import { formatTestType } from '../../domain/measurementKinds';
import { formatApplianceTitle, joinParts } from '../../domain/text';
import { useDisclosure } from '../../hooks/useDisclosure';
import { createRetestTarget, useStartTest } from '../../hooks/useStartTest';
import { useToday } from '../../hooks/useToday';
import { AbsenceSheet } from './AbsenceSheet';

const EMPTY_STATES = {
  toDo: {
    icon: 'checkAll',
    tone: 'pass',
    title: 'Nothing left to do',
    message: 'No appliance in this visit is waiting for a test.',
  },
  done: {
    icon: 'plug',
    title: 'Nothing tested yet',
    message: 'Scan a label, or tap an appliance under To do.',
  },
  absent: {
    icon: 'searchOff',
    title: 'Nothing is missing',
    message:
      'Appliances that you mark not found, in use or disposed of are listed here.',
  },
};

export function RetestList({ siteId, visitState, appliances, header }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const today = useToday();
  const startTest = useStartTest();
  const absenceSheet = useDisclosure();
  const isToDo = visitState === 'toDo';
  const isDone = visitState === 'done';
  const sections = [
    ...groupItems(
      appliances,
      ({ locationName }) => locationName ?? 'No location',
    ),
  ].map(([key, data]) => ({ key, data }));

  function renderMenuButton(title, selection) {
    return (
      <IconButton
        icon="more"
        iconSize={20}
        color="textSecondary"
        label={`Options for ${title}`}
        onPress={() => absenceSheet.open({ title, appliances: selection })}
      />
    );
  }

  function renderRoom({ section: { key, data } }) {
    return (
      <View style={tw`-mb-1 min-h-11 flex-row items-center`}>
        <Text role="heading" variant="section" style={tw`mx-1 flex-1`}>
          {joinParts(key, isToDo ? `${data.length} left` : data.length)}
        </Text>
        {!isDone && renderMenuButton(`the rest of ${key}`, data)}
      </View>
    );
  }

  function renderAppliance({ item, index, section }) {
    const { latestTestedAt, latestTestId, latestStatus, absenceReason } = item;
    return (
      <RecordCard
        record={item}
        // A room's rows join into one card.
        style={tw.style(
          index > 0 && 'mt-0 rounded-t-none border-t-0',
          index < section.data.length - 1 && 'mb-0 rounded-b-none',
          'border-border',
        )}
        subtitle={joinParts(
          formatTestType(item.testType),
          latestTestedAt
            ? `tested ${formatDate(latestTestedAt)}`
            : 'never tested',
        )}
        status={
          isToDo
            ? getDueStatus(item, today)
            : { done: latestStatus, absent: absenceReason }[visitState]
        }
        action={!isDone && renderMenuButton(formatApplianceTitle(item), [item])}
        onPress={() =>
          isDone
            ? navigation.navigate('Review', { testId: latestTestId })
            : startTest('QuickTest', {
                ...createRetestTarget({ ...item, siteId }),
                closesAfterSave: true,
              })
        }
      />
    );
  }

  return (
    <>
      <CardList
        sections={sections}
        renderSectionHeader={renderRoom}
        renderItem={renderAppliance}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            {...EMPTY_STATES[visitState]}
            actions={
              isToDo
                ? [
                    {
                      label: 'Complete the job',
                      variant: 'outline',
                      icon: 'signature',
                      onPress: () => navigation.navigate('JobCompletion'),
                    },
                  ]
                : []
            }
          />
        }
      />
      {absenceSheet.isOpen && (
        <AbsenceSheet
          siteId={siteId}
          {...absenceSheet.value}
          onClose={absenceSheet.close}
        />
      )}
    </>
  );
}
