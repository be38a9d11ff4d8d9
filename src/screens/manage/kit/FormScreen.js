import { createContext } from 'react';
import Screen from '../../../components/layout/Screen';
import QueryView from '../../../components/states/QueryView';

const NEW_RECORD_QUERY = { currentData: {} };

/** Lets `useDraftForm` reload the record after a 409. */
export const RefetchRecordContext = createContext(undefined);

/**
 * Loads the record of `query` and renders `children(record)`. If `query` is
 * omitted or skipped, the record is new and `{}`. Other props go to `Screen`.
 */
export default function FormScreen({ query, children, ...screenProps }) {
  const recordQuery =
    !query || query.isUninitialized ? NEW_RECORD_QUERY : query;
  return (
    <Screen {...screenProps}>
      <RefetchRecordContext value={recordQuery.refetch}>
        <QueryView query={recordQuery}>{children}</QueryView>
      </RefetchRecordContext>
    </Screen>
  );
}
