import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import {
  CardList,
  EmptyState,
  Header,
  QueryView,
  Screen,
} from '../../components';
import { RecordCard } from '../../components/records/RecordCard';
import { CurrentSiteGate } from '../../components/sites/CurrentSiteGate';
import { SiteCaption } from '../../components/sites/SiteCaption';
import { useTheme } from '../../context/ColorSchemeProvider';
import { getToday } from '../../domain/dates';
import { formatTestType } from '../../domain/measurementKinds';
import { formatCount, joinParts } from '../../domain/text';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import { jobEndpoints } from '../../store/endpoints/jobs';
import { EarlierPaperwork } from './EarlierPaperwork';
import { JobActions } from './JobActions';
import { JobDates } from './JobDates';
import { JobOverview } from './JobOverview';

function describeFault(status, [reason]) {
  return reason && status !== 'fail' ? `Earlier: ${reason}` : reason;
}

function JobList({ job, header }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { appliances } = job.summary;

  function renderAppliance({ item: { latestTest, status, failureReasons } }) {
    return (
      <RecordCard
        record={latestTest}
        subtitle={joinParts(
          latestTest.locationName,
          describeFault(status, failureReasons) ??
            formatTestType(latestTest.testType),
        )}
        status={status}
        onPress={() => navigation.navigate('Review', { testId: latestTest.id })}
      />
    );
  }

  return (
    <CardList
      sections={
        appliances.length > 0
          ? [
              {
                title: `${formatCount(appliances.length, 'appliance')} tested`,
                data: appliances,
              },
            ]
          : []
      }
      keyExtractor={({ latestTest }) => latestTest.id}
      renderItem={renderAppliance}
      initialNumToRender={3}
      ListHeaderComponent={
        <View style={tw`mt-1 mb-2 gap-3`}>
          {header}
          {appliances.length > 0 && <JobOverview job={job} />}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="clipboard"
          title="No tests on these dates"
          message="Choose other dates, or test an appliance at this site first."
        />
      }
      ListFooterComponent={<EarlierPaperwork job={job} />}
    />
  );
}

function SiteJob({ siteId, startDate = getToday() }) {
  const [dateRange, setDateRange] = useState({
    startDate,
    endDate: getToday(),
  });
  const jobQuery = useFocusedQuery(jobEndpoints.loadJob, { siteId, dateRange });
  // While new dates load, the previous job stays on screen but cannot be acted on.
  const isLoaded =
    !jobQuery.isError && shallowEqual(jobQuery.data?.dateRange, dateRange);
  const hasTests = isLoaded && jobQuery.data.summary.testIds.length > 0;
  const header = (
    <>
      <SiteCaption siteId={siteId} />
      <JobDates siteId={siteId} dateRange={dateRange} onChange={setDateRange} />
    </>
  );

  return (
    <Screen
      header={<Header title="Job Completion" />}
      footer={hasTests && <JobActions job={jobQuery.data} />}
    >
      <QueryView query={jobQuery}>
        {job => <JobList job={job} header={header} />}
      </QueryView>
    </Screen>
  );
}

export function JobCompletionScreen({ route }) {
  return (
    <CurrentSiteGate title="Job Completion">
      {site => (
        <SiteJob
          key={site.id}
          siteId={site.id}
          startDate={route.params?.startDate}
        />
      )}
    </CurrentSiteGate>
  );
}
