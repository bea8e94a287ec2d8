import {
  CardList,
  EmptyState,
  Header,
  QueryView,
  Screen,
} from '../../components';
import { groupItems } from '../../domain/collections';
import { DUE_WINDOW_DAYS, PLANNING_WINDOW_DAYS } from '../../domain/dueDates';
import { formatCount, joinParts } from '../../domain/text';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import { retestEndpoints } from '../../store/endpoints/retests';
import { DueSiteCard } from './DueSiteCard';

const SECTION_TITLES = {
  overdueCount: 'Overdue',
  soonCount: `Next ${DUE_WINDOW_DAYS} days`,
  laterCount: `Next ${PLANNING_WINDOW_DAYS} days`,
  undatedCount: 'No due date',
};

/** Puts each site in the section of its most urgent appliances. */
function groupByUrgency(dueSites) {
  const groups = groupItems(dueSites, site =>
    Object.keys(SECTION_TITLES).find(field => site[field] > 0),
  );
  return [...groups].map(([key, data]) => ({
    key,
    data,
    title: joinParts(SECTION_TITLES[key], formatCount(data.length, 'site')),
  }));
}

const renderSite = ({ item }) => <DueSiteCard dueSite={item} />;

export function DueSitesScreen() {
  const dueSitesQuery = useFocusedQuery(retestEndpoints.loadDueSites);
  return (
    <Screen header={<Header title="Sites Due" />}>
      <QueryView query={dueSitesQuery}>
        {dueSites => (
          <CardList
            sections={groupByUrgency(dueSites)}
            renderItem={renderSite}
            initialNumToRender={5}
            ListEmptyComponent={
              <EmptyState
                icon="calendarClock"
                tone="pass"
                title="No visits are due"
                message={`A site is listed from ${PLANNING_WINDOW_DAYS} days before its first retest.`}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
