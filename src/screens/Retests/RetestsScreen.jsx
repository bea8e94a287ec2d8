import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import {
  Button,
  Chip,
  Header,
  IconButton,
  QueryView,
  Screen,
  SegmentedControl,
  Text,
} from '../../components';
import { ScanButton } from '../../components/scanner/ScanButton';
import { CurrentSiteGate } from '../../components/sites/CurrentSiteGate';
import {
  formatVisitProgress,
  VisitProgressBar,
} from '../../components/sites/VisitProgressBar';
import { useTheme } from '../../context/ColorSchemeProvider';
import { formatDate, getToday } from '../../domain/dates';
import { joinParts } from '../../domain/text';
import { VISIT_SCOPE_LABELS } from '../../domain/visits';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import { useStartTest } from '../../hooks/useStartTest';
import { retestEndpoints } from '../../store/endpoints/retests';
import { RetestList } from './RetestList';
import { VisitSheet } from './VisitSheet';

const STATE_LABELS = { toDo: 'To do', done: 'Done', absent: 'Not found' };

function VisitLists({ siteId, visit, appliances }) {
  const { tw } = useTheme();
  const [visitState, setVisitState] = useState('toDo');
  const visitSheet = useDisclosure();
  const selectByState = state =>
    appliances.filter(appliance => appliance.visitState === state);
  const progress = {
    toDoCount: selectByState('toDo').length,
    doneCount: selectByState('done').length,
    failedCount: selectByState('done').filter(({ isFailed }) => isFailed)
      .length,
  };

  const header = (
    <View style={tw`mt-1 gap-2`}>
      <SegmentedControl
        label="List"
        options={Object.entries(STATE_LABELS).map(([value, label]) => ({
          value,
          label: `${label} ${selectByState(value).length}`,
        }))}
        value={visitState}
        onChange={setVisitState}
      />
      <View style={tw`flex-row items-center gap-4`}>
        <View style={tw`flex-1 gap-1.5`}>
          <Text variant="secondary">
            {joinParts(
              formatVisitProgress(progress),
              visit.startDate < getToday() &&
                `since ${formatDate(visit.startDate)}`,
            )}
          </Text>
          <VisitProgressBar progress={progress} />
        </View>
        <Chip
          label={VISIT_SCOPE_LABELS[visit.scope]}
          trailingIcon="chevronDown"
          onPress={visitSheet.open}
          style={tw`max-w-[62%]`}
        />
      </View>
    </View>
  );

  return (
    <>
      <RetestList
        siteId={siteId}
        startDate={visit.startDate}
        visitState={visitState}
        appliances={selectByState(visitState)}
        header={header}
      />
      {visitSheet.isOpen && (
        <VisitSheet siteId={siteId} visit={visit} onClose={visitSheet.close} />
      )}
    </>
  );
}

function SiteRetests({ site }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const startTest = useStartTest();
  const visitQuery = useFocusedQuery(retestEndpoints.loadVisit, site.id);

  return (
    <Screen
      header={
        <Header
          title={joinParts('Retests', site.name)}
          rightAction={
            <IconButton
              icon="search"
              label="Search appliances"
              onPress={() =>
                navigation.navigate('Appliances', { siteId: site.id })
              }
            />
          }
        />
      }
      footer={
        <>
          <Button
            variant="outline"
            icon="plus"
            label="New"
            aria-label="New appliance"
            onPress={() => startTest('QuickTest', {})}
          />
          <ScanButton
            Control={Button}
            label="Scan next"
            onScan={scannedId =>
              startTest('QuickTest', { scannedId, closesAfterSave: true })
            }
            style={tw`flex-1`}
          />
        </>
      }
    >
      <QueryView query={visitQuery}>
        {data => <VisitLists siteId={site.id} {...data} />}
      </QueryView>
    </Screen>
  );
}

export function RetestsScreen() {
  return (
    <CurrentSiteGate title="Retests">
      {site => <SiteRetests key={site.id} site={site} />}
    </CurrentSiteGate>
  );
}
