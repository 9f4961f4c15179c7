import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { useLocale } from '../../../hooks/useLocale';
import { useRuntime } from '../../../hooks/useRuntime';

function Statement({ title, text }) {
  return (
    <View>
      <AppText variant="bodyStrong" role="heading">
        {title}
      </AppText>
      <AppText color="secondaryText">{text}</AppText>
    </View>
  );
}

export function AboutSheet({ onClose }) {
  const { strings, format } = useLocale();
  const { about, common } = strings;
  const { device } = useRuntime().adapters;
  return (
    <Sheet
      title={about.title}
      message={format.details(common.appSubtitle, about.version(device.appVersion))}
      actions={<Button title={common.close} onPress={onClose} />}
      onClose={onClose}
    >
      <Statement title={about.disclaimerTitle} text={`${common.disclaimer} ${about.studies}`} />
      <Statement title={about.privacyTitle} text={about.privacy} />
      <Statement title={about.accuracyTitle} text={about.accuracy} />
      <Statement title={about.backupTitle} text={about.backup} />
    </Sheet>
  );
}
