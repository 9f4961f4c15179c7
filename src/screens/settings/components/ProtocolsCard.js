import { useState } from 'react';

import { ProtocolForm } from './ProtocolForm';
import { Card } from '../../../components/Card';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { PROTOCOL_IDS } from '../../../domain/protocols';
import { useLocale } from '../../../hooks/useLocale';
import { useSettings } from '../../../hooks/useRuntime';
import { useUnsavedProtocols } from '../hooks/useUnsavedProtocols';

/** One form per protocol. A protocol keeps its draft, marked by a dot, while another one shows. */
export function ProtocolsCard() {
  const { strings, format } = useLocale();
  const configs = useSettings((state) => state.configs);
  const feedbackDefault = useSettings((state) => state.prefs.feedbackDefault);
  const [protocolId, setProtocolId] = useState(PROTOCOL_IDS[0]);
  const markers = Object.fromEntries(
    useUnsavedProtocols().map((config) => [config.id, strings.settings.unsavedMarker]),
  );

  return (
    <Card
      icon="options-outline"
      title={strings.settings.protocols}
      caption={format.protocolTitle(configs[protocolId])}
    >
      <SegmentedControl
        label={strings.settings.protocols}
        titles={Object.fromEntries(PROTOCOL_IDS.map((id) => [id, format.minutes(configs[id])]))}
        markers={markers}
        value={protocolId}
        onChange={setProtocolId}
      />
      <ProtocolForm
        // The feedback default changes the draft, which the form reads only when it mounts.
        key={`${protocolId}:${feedbackDefault}`}
        config={configs[protocolId]}
        isDirty={protocolId in markers}
      />
    </Card>
  );
}
