import { ScrollView } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { FLEX } from '../../constants/layout';
import { useLocale } from '../../hooks/useLocale';
import { usePalette } from '../../hooks/usePalette';

function FailureScreen(emptyStateProps) {
  const { background } = usePalette();
  return (
    <ScrollView style={{ backgroundColor: background }} contentContainerStyle={FLEX.grow}>
      <EmptyState tone="error" {...emptyStateProps} />
    </ScrollView>
  );
}

export function StorageErrorScreen({ isRetrying, onRetry }) {
  const { strings } = useLocale();
  return (
    <FailureScreen
      icon="file-tray-outline"
      title={strings.startup.failedTitle}
      message={strings.startup.failedMessage}
      action={{ title: strings.common.retry, isBusy: isRetrying, onPress: onRetry }}
    />
  );
}

export function RenderErrorScreen({ resetErrorBoundary }) {
  const { strings } = useLocale();
  return (
    <FailureScreen
      icon="warning-outline"
      title={strings.startup.crashTitle}
      message={strings.startup.crashMessage}
      action={{ title: strings.startup.backToHome, onPress: () => resetErrorBoundary() }}
    />
  );
}
