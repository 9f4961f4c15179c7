import { StyleSheet, View } from 'react-native';

import { SwitchRow } from './SwitchRow';
import { Button } from '../../../components/Button';
import { InlineMessage } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { TextField } from '../../../components/TextField';
import { CONTROL_HEIGHT, FLEX } from '../../../constants/layout';
import { TIMING_LIMITS } from '../../../domain/protocols';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useLocale } from '../../../hooks/useLocale';
import { useProtocolForm } from '../hooks/useProtocolForm';

/** A row of number `fields`, with the message of each invalid one under it. */
function FieldRow({ form, fields, children }) {
  const { settings, units } = useLocale().strings;
  const { values, errors } = form.formik;
  const cellStyle = useIsLargeText() ? styles.fullWidth : FLEX.fill;

  function describeError(field) {
    const name = settings.fieldNames[field];
    return settings.errors[errors[field]]({
      name,
      isiMin: values.isiMinMs.trim(),
      ...TIMING_LIMITS[field],
    });
  }

  return (
    <>
      <Row gap="md" isWrapping style={styles.fieldRow}>
        {fields.map((field) => (
          <TextField
            key={field}
            testID={`${field}-input`}
            label={settings.fields[field]}
            suffix={units.ms}
            inputMode="numeric"
            returnKeyType="done"
            value={values[field]}
            isInvalid={field in errors}
            style={cellStyle}
            onChangeText={(text) => form.changeField(field, text)}
          />
        ))}
        {children && <View style={cellStyle}>{children}</View>}
      </Row>
      {fields
        .filter((field) => field in errors)
        .map((field) => (
          <InlineMessage key={field} text={describeError(field)} />
        ))}
    </>
  );
}

export function ProtocolForm({ config, isDirty }) {
  const { strings } = useLocale();
  const form = useProtocolForm(config);
  const { formik } = form;

  return (
    <>
      <FieldRow form={form} fields={['isiMinMs', 'isiMaxMs']} />
      <FieldRow form={form} fields={['lapseMs', 'falseStartMs']} />
      <FieldRow form={form} fields={['timeoutMs']}>
        <SwitchRow
          title={strings.parameters.feedback}
          isOn={formik.values.feedback}
          style={styles.feedbackSwitch}
          onChange={(isOn) => form.changeField('feedback', isOn)}
        />
      </FieldRow>
      {formik.status === 'saveFailed' && <InlineMessage text={strings.settings.saveFailed} />}
      {formik.status === 'reset' && isDirty && (
        <InlineMessage tone="neutral" icon="information-circle" text={strings.settings.resetHint} />
      )}
      <Row gap="md" isWrapping>
        <Button title={strings.settings.reset} style={styles.button} onPress={form.fillDefaults} />
        <Button
          testID="save-protocol-button"
          variant="primary"
          title={strings.common.save}
          isDisabled={!formik.isValid || !isDirty}
          isBusy={formik.isSubmitting}
          style={styles.button}
          onPress={formik.submitForm}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  fieldRow: { alignItems: 'flex-end' },
  fullWidth: { width: '100%' },
  feedbackSwitch: { minHeight: CONTROL_HEIGHT },
  button: { flexGrow: 1, minWidth: '47%' },
});
