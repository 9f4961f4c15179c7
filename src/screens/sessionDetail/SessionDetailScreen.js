import { useEffect, useState } from 'react';

import { SessionDetail } from './components/SessionDetail';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { Screen, ScrollContent } from '../../components/Screen';
import { SCREEN_NAMES } from '../../constants/screenNames';
import { useLocale } from '../../hooks/useLocale';
import { useSessionRecord } from '../../hooks/useSessionRecord';

export function SessionDetailScreen({ navigation, route }) {
  const { sessionId, initialTab = 'summary' } = route.params;
  const { detail } = useLocale().strings;
  const record = useSessionRecord(sessionId);
  const [isDeleted, setIsDeleted] = useState(false);

  // In an effect, so that the unsaved-note guard of the deleted session has unmounted.
  useEffect(() => {
    if (!isDeleted) return;
    const isAboveResults = navigation
      .getState()
      .routes.some(({ name }) => name === SCREEN_NAMES.results);
    if (isAboveResults) navigation.popToTop();
    else navigation.goBack();
  }, [isDeleted, navigation]);

  if (isDeleted) return <Screen title={detail.title} />;
  if (record) {
    return (
      <SessionDetail record={record} initialTab={initialTab} onDeleted={() => setIsDeleted(true)} />
    );
  }

  return (
    <Screen title={detail.title}>
      {record === undefined ? (
        <LoadingState />
      ) : (
        <ScrollContent>
          <EmptyState
            icon="search-outline"
            title={detail.notFoundTitle}
            message={detail.notFoundMessage}
            action={{ title: detail.goBack, onPress: navigation.goBack }}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
