import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconRow } from '../../components/IconRow';
import { Notice } from '../../components/Notice';
import { ParameterGrid } from '../../components/ParameterGrid';
import { Row } from '../../components/Row';
import { Screen, ScrollContent } from '../../components/Screen';
import { StimulusPreview } from '../../components/StimulusPreview';
import { FLEX, SPACING } from '../../constants/layout';
import { TEST_COLORS } from '../../constants/palette';
import { SCREEN_NAMES } from '../../constants/screenNames';
import { useLocale } from '../../hooks/useLocale';
import { useSessions, useSettings, useSnackbar } from '../../hooks/useRuntime';

export function PreTestScreen({ navigation, route }) {
  const { protocolId, participant } = route.params;
  const { strings, format } = useLocale();
  const { preTest } = strings;
  const config = useSettings((state) => state.configs[protocolId]);
  const isFull = useSessions((state) => state.isFull);
  const hideMessage = useSnackbar((state) => state.hideMessage);

  function openTest({ isPractice }) {
    hideMessage();
    navigation.navigate(SCREEN_NAMES.test, { config, participant, isPractice });
  }

  return (
    <Screen
      title={format.protocolTitle(config)}
      subtitle={participant && `${strings.participant.label}: ${participant}`}
      footer={
        <>
          <Button
            testID="practice-button"
            title={preTest.practice}
            style={FLEX.grow}
            onPress={() => openTest({ isPractice: true })}
          />
          <Button
            testID="start-button"
            variant="primary"
            title={preTest.start}
            isDisabled={isFull}
            style={styles.startButton}
            onPress={() => openTest({ isPractice: false })}
          />
        </>
      }
    >
      <ScrollContent>
        {isFull && (
          <Notice
            tone="error"
            title={preTest.fullTitle}
            message={preTest.fullMessage}
            actions={[
              {
                title: preTest.openHistory,
                onPress: () => navigation.replace(SCREEN_NAMES.history),
              },
            ]}
          />
        )}
        <Card style={styles.previewCard}>
          <StimulusPreview digits="247" />
        </Card>
        <Card>
          <IconRow icon="eye-outline" title={preTest.watchTitle} caption={preTest.watchMessage} />
          <Divider />
          <IconRow icon="finger-print" title={preTest.tapTitle} caption={preTest.tapMessage} />
          <Divider />
          <IconRow icon="moon-outline" title={preTest.quietTitle} caption={preTest.quietMessage} />
        </Card>
        <Card>
          <ParameterGrid config={config} />
        </Card>
        <Row style={styles.disclaimer}>
          <Icon name="information-circle-outline" size={18} color="mutedText" />
          <AppText variant="caption" color="mutedText" style={FLEX.fill}>
            {strings.common.disclaimer}
          </AppText>
        </Row>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  previewCard: { paddingVertical: SPACING.xl, backgroundColor: TEST_COLORS.background },
  disclaimer: { alignItems: 'flex-start', paddingHorizontal: SPACING.xs },
  startButton: { flexGrow: 8 },
});
