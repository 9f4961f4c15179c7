import { useNavigation } from '@react-navigation/native';

import { HistoryList } from './HistoryList';
import { EmptyState, LoadingState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { ScrollContent, Toolbar } from '../../../components/Screen';
import { SessionFilters } from '../../../components/SessionFilters';
import { SCREEN_NAMES } from '../../../constants/screenNames';
import { useLocale } from '../../../hooks/useLocale';
import { useSessions } from '../../../hooks/useRuntime';

function NoRows({ list }) {
  const navigation = useNavigation();
  const { history } = useLocale().strings;
  return (
    <ScrollContent>
      {list.hasSessions ? (
        <EmptyState
          icon="funnel-outline"
          title={history.noMatchTitle}
          message={history.noMatchMessage}
          action={{ title: history.clearFilters, onPress: () => list.setFilter({}) }}
        />
      ) : (
        <EmptyState
          icon="time-outline"
          title={history.emptyTitle}
          message={history.emptyMessage}
          action={{ title: history.startTest, onPress: () => navigation.popToTop() }}
        />
      )}
    </ScrollContent>
  );
}

/** The filters and the list, or the state that stands in for them. */
export function HistoryContent({ list }) {
  const navigation = useNavigation();
  const { history, common } = useLocale().strings;
  const status = useSessions((state) => state.status);
  const unreadableCount = useSessions((state) => state.unreadableCount);
  const loadSessions = useSessions((state) => state.loadSessions);
  const retryAction = { title: common.retry, onPress: loadSessions };

  if (status === 'loading') return <LoadingState />;
  if (status === 'error') {
    return (
      <ScrollContent>
        <EmptyState
          icon="file-tray-outline"
          tone="error"
          title={history.errorTitle}
          message={history.errorMessage}
          action={retryAction}
        />
      </ScrollContent>
    );
  }

  return (
    <>
      <Toolbar>
        {list.hasSessions && (
          <SessionFilters
            canMatchAll
            filter={list.filter}
            participants={list.participants}
            onChange={list.setFilter}
          />
        )}
        {unreadableCount > 0 && !list.isSelecting && (
          <Notice
            title={history.unreadableTitle(unreadableCount)}
            message={history.unreadableMessage}
            actions={[retryAction]}
          />
        )}
      </Toolbar>
      {list.rows.length === 0 ? (
        <NoRows list={list} />
      ) : (
        <HistoryList
          // A new filter starts at the top.
          key={JSON.stringify(list.filter)}
          list={list}
          onOpen={(row) => navigation.navigate(SCREEN_NAMES.sessionDetail, { sessionId: row.id })}
        />
      )}
    </>
  );
}
