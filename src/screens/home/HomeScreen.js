import { useRef } from 'react';
import { Keyboard } from 'react-native';

import { LastSessionCard } from './components/LastSessionCard';
import { ProtocolCard } from './components/ProtocolCard';
import { useRememberedParticipant } from './hooks/useRememberedParticipant';
import { Button, IconButton } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { Notice } from '../../components/Notice';
import { ParticipantField } from '../../components/ParticipantField';
import { Row } from '../../components/Row';
import { Screen, ScrollContent } from '../../components/Screen';
import { FLEX } from '../../constants/layout';
import { SCREEN_NAMES } from '../../constants/screenNames';
import { useLocale } from '../../hooks/useLocale';
import { useSessions, useSettings } from '../../hooks/useRuntime';

function RecoveredNotice() {
  const { strings } = useLocale();
  const recoveredCount = useSessions((state) => state.recoveredCount);
  const clearRecoveredCount = useSessions((state) => state.clearRecoveredCount);
  if (recoveredCount === 0) return null;
  return (
    <Notice
      title={strings.startup.recoveredTitle(recoveredCount)}
      message={strings.startup.recoveredMessage}
      actions={[{ title: strings.common.dismiss, onPress: clearRecoveredCount }]}
    />
  );
}

export function HomeScreen({ navigation }) {
  const { strings } = useLocale();
  const configs = useSettings((state) => state.configs);
  const lastRow = useSessions((state) => state.rows[0]);
  const { text, setText, participant, isValid, rememberParticipant } = useRememberedParticipant();
  const participantInputRef = useRef(null);

  function openScreen(screenName, params) {
    Keyboard.dismiss();
    rememberParticipant();
    navigation.navigate(screenName, params);
  }

  function openPreTest(protocolId) {
    if (isValid) openScreen(SCREEN_NAMES.preTest, { protocolId, participant });
    else participantInputRef.current.focus();
  }

  return (
    <Screen
      title={strings.common.appName}
      leading={<Logo />}
      trailing={
        <IconButton
          testID="settings-link"
          icon="settings-outline"
          label={strings.settings.title}
          onPress={() => openScreen(SCREEN_NAMES.settings)}
        />
      }
    >
      <ScrollContent>
        <RecoveredNotice />
        <LastSessionCard
          row={lastRow}
          onPress={() => openScreen(SCREEN_NAMES.sessionDetail, { sessionId: lastRow.id })}
        />
        <ParticipantField
          ref={participantInputRef}
          testID="participant-input"
          text={text}
          onChangeText={setText}
          onBlur={rememberParticipant}
        />
        {Object.values(configs).map((config) => (
          <ProtocolCard key={config.id} config={config} onPress={() => openPreTest(config.id)} />
        ))}
        <Row gap="md">
          <Button
            testID="history-link"
            icon="time-outline"
            title={strings.history.title}
            style={FLEX.fill}
            onPress={() => openScreen(SCREEN_NAMES.history)}
          />
          <Button
            testID="trends-link"
            icon="trending-up"
            title={strings.trends.title}
            style={FLEX.fill}
            onPress={() => openScreen(SCREEN_NAMES.trends)}
          />
        </Row>
      </ScrollContent>
    </Screen>
  );
}
