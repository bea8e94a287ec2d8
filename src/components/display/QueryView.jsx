import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';

/** Shows a query's error or loading state, or else `children(data)`. */
export function QueryView({ query, children }) {
  if (query.isError) {
    return (
      <EmptyState
        icon="alert"
        tone="fail"
        title="This could not be loaded"
        message={
          query.error.userMessage ?? 'Your records have not been changed.'
        }
        actions={[{ label: 'Retry', icon: 'retry', onPress: query.refetch }]}
      />
    );
  }
  return query.data === undefined ? <LoadingState /> : children(query.data);
}
