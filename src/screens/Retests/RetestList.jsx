import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import {
  CardList,
  EmptyState,
  Icon,
  IconButton,
  Text,
  Touchable,
} from '../../components';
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

// A longer list starts with its rooms collapsed, so that each is within reach.
const MAX_EXPANDED_COUNT = 200;

export function RetestList({
  siteId,
  startDate,
  visitState,
  appliances,
  header,
}) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const today = useToday();
  const startTest = useStartTest();
  const absenceSheet = useDisclosure();
  const [expansionByRoom, setExpansionByRoom] = useState({});
  const isExpanded = key =>
    expansionByRoom[key] ?? appliances.length <= MAX_EXPANDED_COUNT;
  const isToDo = visitState === 'toDo';
  const isDone = visitState === 'done';
  const sections = [
    ...groupItems(
      appliances,
      ({ locationName }) => locationName ?? 'No location',
    ),
  ].map(([key, items]) => ({ key, items, data: isExpanded(key) ? items : [] }));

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

  function renderRoom({ section: { key, items } }) {
    return (
      <View style={tw`-mb-1 flex-row`}>
        <Touchable
          aria-expanded={isExpanded(key)}
          onPress={() =>
            setExpansionByRoom({ ...expansionByRoom, [key]: !isExpanded(key) })
          }
          style={tw`min-h-11 flex-1 flex-row items-center gap-1`}
        >
          <Icon
            name={isExpanded(key) ? 'chevronDown' : 'chevronRight'}
            size={16}
            color="textSecondary"
          />
          <Text variant="section" style={tw`flex-1`}>
            {joinParts(key, isToDo ? `${items.length} left` : items.length)}
          </Text>
        </Touchable>
        {!isDone && renderMenuButton(`the rest of ${key}`, items)}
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
                      onPress: () =>
                        navigation.navigate('JobCompletion', { startDate }),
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
