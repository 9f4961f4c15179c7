import { useState } from 'react';

import { ParticipantSheet } from './ParticipantSheet';
import { Card, Divider } from '../../../components/Card';
import { IconRow } from '../../../components/IconRow';
import { ParameterGrid } from '../../../components/ParameterGrid';
import { ScrollContent } from '../../../components/Screen';
import { ExplainedMetric } from '../../../components/summary/ExplanationSheet';
import { useLocale } from '../../../hooks/useLocale';

function TimingQualityCard({ summary }) {
  const { strings, format } = useLocale();
  const { detail } = strings;
  const { frameIntervalMs, trials } = summary;
  return (
    <Card title={detail.timingTitle}>
      <ExplainedMetric
        label={detail.displayRate}
        value={format.number(frameIntervalMs && 1000 / frameIntervalMs)}
        unit={frameIntervalMs && strings.units.hertz}
        explanation={detail.displayRateMessage}
      />
      <Divider />
      <ExplainedMetric
        label={detail.delayedOnsets}
        value={detail.share(summary.delayedOnsetCount, trials)}
        explanation={detail.delayedOnsetsMessage}
      />
      <Divider />
      <ExplainedMetric
        label={detail.handlerTimestamps}
        value={detail.share(summary.handlerTimestampCount, trials)}
        explanation={detail.handlerTimestampsMessage}
      />
    </Card>
  );
}

/** The participant, the configuration snapshot, the timing quality and the device. */
export function SetupTab({ record }) {
  const { strings, format } = useLocale();
  const { session, summary } = record;
  const [isEditingParticipant, setIsEditingParticipant] = useState(false);

  return (
    <ScrollContent>
      <Card>
        <IconRow
          icon="person-outline"
          title={session.participant ?? strings.participant.none}
          caption={strings.detail.editParticipant}
          onPress={() => setIsEditingParticipant(true)}
        />
      </Card>
      <Card title={format.protocolTitle(session.configSnapshot)}>
        <ParameterGrid config={session.configSnapshot} />
      </Card>
      <TimingQualityCard summary={summary} />
      <Card>
        <IconRow
          icon="phone-portrait-outline"
          tone="neutral"
          title={session.deviceInfo}
          caption={`${strings.common.appName} ${session.appVersion}`}
        />
      </Card>
      {isEditingParticipant && (
        <ParticipantSheet session={session} onClose={() => setIsEditingParticipant(false)} />
      )}
    </ScrollContent>
  );
}
