import { useNavigation } from '@react-navigation/native';
import { EmptyState, Header, QueryView, Screen } from '..';

/** Renders `children(data)` as the screen, unless the record is loading or gone. */
export function RecordScreen({ title, query, children }) {
  const navigation = useNavigation();
  if (query.data && !query.isError) {
    return children(query.data);
  }
  return (
    <Screen header={<Header title={title} />}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="trash"
            tone="neutral"
            title="This has been deleted"
            message="It is no longer in your records."
            actions={[{ label: 'Back', onPress: navigation.goBack }]}
          />
        )}
      </QueryView>
    </Screen>
  );
}
