import { SwitchRow } from './SwitchRow';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useLocale } from '../../../hooks/useLocale';
import { useSettings, useSnackbar } from '../../../hooks/useRuntime';

function Choice({ label, ...controlProps }) {
  return (
    <>
      <AppText variant="bodyStrong" aria-hidden>
        {label}
      </AppText>
      <SegmentedControl role="radio" label={label} {...controlProps} />
    </>
  );
}

/** The preferences that are saved as soon as they change. */
export function PreferenceCards() {
  const { settings } = useLocale().strings;
  const prefs = useSettings((state) => state.prefs);
  const savePrefs = useSettings((state) => state.savePrefs);
  const saveFeedbackDefault = useSettings((state) => state.saveFeedbackDefault);
  const showError = useSnackbar((state) => state.showError);
  const reportFailure = () => showError(settings.saveFailed);

  return (
    <>
      <Card>
        <SwitchRow
          title={settings.feedback}
          caption={settings.feedbackHint}
          isOn={prefs.feedbackDefault}
          onChange={(isOn) => saveFeedbackDefault(isOn).catch(reportFailure)}
        />
      </Card>
      <Card>
        <Choice
          label={settings.appearance}
          titles={settings.appearances}
          value={prefs.appearance}
          onChange={(appearance) => savePrefs({ appearance }).catch(reportFailure)}
        />
        <Choice
          label={settings.language}
          titles={settings.languages}
          value={prefs.language}
          onChange={(language) => savePrefs({ language }).catch(reportFailure)}
        />
      </Card>
    </>
  );
}
