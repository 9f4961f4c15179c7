import { useFormik } from 'formik';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import {
  createFormValues,
  parseFormValues,
  protocolFormSchema,
} from '../../../domain/protocolForm';
import { DEFAULT_CONFIGS } from '../../../domain/protocols';
import { useLocale } from '../../../hooks/useLocale';
import { useRuntime, useSettings } from '../../../hooks/useRuntime';

/**
 * The formik form of `config`. It starts from the protocol's draft and keeps that draft current.
 * `formik.status` is `reset`, `saveFailed` or undefined.
 */
export function useProtocolForm(config) {
  const { strings, format } = useLocale();
  const { settings, snackbar } = useRuntime();
  const feedbackDefault = useSettings((state) => state.prefs.feedbackDefault);

  async function saveValues(values, { resetForm, setStatus }) {
    Keyboard.dismiss();
    const changes = parseFormValues(values);
    try {
      await settings.getState().saveConfig(config.id, changes);
      resetForm({ values: createFormValues(changes) });
      snackbar
        .getState()
        .showMessage(strings.settings.saved(format.protocolTitle({ ...config, ...changes })));
    } catch {
      setStatus('saveFailed');
    }
  }

  const formik = useFormik({
    initialValues: settings.getState().drafts[config.id] ?? createFormValues(config),
    validationSchema: protocolFormSchema,
    validateOnMount: true,
    onSubmit: saveValues,
  });

  useEffect(() => {
    settings.getState().setDraft(config.id, formik.values);
  }, [config.id, formik.values, settings]);

  return {
    formik,
    changeField(field, value) {
      formik.setStatus(undefined);
      formik.setFieldValue(field, value);
    },
    fillDefaults() {
      formik.setStatus('reset');
      formik.setValues(
        createFormValues({ ...DEFAULT_CONFIGS[config.id], feedback: feedbackDefault }),
      );
    },
  };
}
