import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Chip } from './Chip';
import { InlineMessage } from './Notice';
import { Row } from './Row';
import { TextField } from './TextField';
import { SPACING } from '../constants/layout';
import { MAX_PARTICIPANT_LENGTH, parseParticipant, suggestParticipants } from '../domain/textInput';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useLocale } from '../hooks/useLocale';
import { useParticipants } from '../hooks/useParticipants';

function Suggestions({ text, isEditing, onSelect }) {
  const { strings } = useLocale();
  const knownLabels = useParticipants().filter((participant) => participant !== null);
  const { caseVariant, suggestions } = suggestParticipants(text, knownLabels);
  const labels = caseVariant ? [caseVariant] : suggestions;
  if (labels.length === 0 || !(isEditing || caseVariant)) return null;

  return (
    <>
      {caseVariant && (
        <InlineMessage
          tone="neutral"
          icon="information-circle"
          text={strings.participant.caseVariant(caseVariant)}
        />
      )}
      <Row isWrapping>
        {labels.map((label) => (
          <Chip
            key={label}
            title={label}
            label={strings.participant.useLabel(label)}
            isActive={label === caseVariant}
            onPress={() => onSelect(label)}
          />
        ))}
      </Row>
    </>
  );
}

/** The participant label, with its error or the labels used before. */
export function ParticipantField({ text, onChangeText, ...fieldProps }) {
  const { strings } = useLocale();
  // Suggestions outlast the focus, so that the layout does not shift under a finger.
  const [isEditing, setIsEditing] = useState(false);
  const isLargeText = useIsLargeText();
  const { error } = parseParticipant(text);

  function selectSuggestion(label) {
    onChangeText(label);
    setIsEditing(false);
    Keyboard.dismiss();
  }

  return (
    <View style={styles.container}>
      <TextField
        label={strings.participant.optionalLabel}
        isLabelHidden={!isLargeText}
        icon="person-outline"
        suffix={!isLargeText && strings.participant[text === '' ? 'optionalLabel' : 'label']}
        placeholder={strings.participant.placeholder}
        value={text}
        isInvalid={error !== null}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
        onChangeText={onChangeText}
        onFocus={() => setIsEditing(true)}
        onSubmitEditing={() => setIsEditing(false)}
        {...fieldProps}
      />
      {error ? (
        <InlineMessage text={strings.participant.errors[error](MAX_PARTICIPANT_LENGTH)} />
      ) : (
        <Suggestions text={text} isEditing={isEditing} onSelect={selectSuggestion} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm } });
