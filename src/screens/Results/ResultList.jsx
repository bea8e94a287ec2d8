import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { CardList } from '../../components';
import { RecordCard } from '../../components/records/RecordCard';
import { groupItems } from '../../domain/collections';
import {
  formatRelativeDate,
  formatTime,
  toLocalDate,
} from '../../domain/dates';
import { formatTestType } from '../../domain/measurementKinds';
import { getDisplayStatus } from '../../domain/outcome';
import { formatCount, joinParts } from '../../domain/text';
import { useSetting } from '../../hooks/useSettings';

/** The last loaded day may continue on the next page, so its count comes from SQL. */
function groupByDay(pages) {
  const days = [
    ...groupItems(
      pages.flatMap(page => page.tests),
      test => toLocalDate(test.testedAt),
    ),
  ];
  return days.map(([localDate, data], index) => {
    const testCount =
      (index === days.length - 1 && pages.at(-1).lastDayCount) || data.length;
    return {
      key: localDate,
      title: joinParts(
        formatRelativeDate(localDate),
        formatCount(testCount, 'test'),
      ),
      data,
    };
  });
}

const ResultCard = memo(({ test }) => {
  const navigation = useNavigation();
  const isAtOtherSite = useSetting('currentSiteId') !== test.siteId;
  return (
    <RecordCard
      record={test}
      subtitle={joinParts(
        isAtOtherSite && test.siteName,
        test.locationName,
        formatTestType(test.testType),
      )}
      status={getDisplayStatus(test)}
      caption={formatTime(test.testedAt)}
      onPress={() => navigation.navigate('Review', { testId: test.id })}
    />
  );
});

const renderResult = ({ item }) => <ResultCard test={item} />;

export const ResultList = memo(({ pages, onEndReached }) => (
  <CardList
    sections={groupByDay(pages)}
    renderItem={renderResult}
    onEndReached={onEndReached}
    stickySectionHeadersEnabled
    keyboardDismissMode="on-drag"
  />
));
