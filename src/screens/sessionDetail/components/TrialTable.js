import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { CardSlice } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { OutcomePill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { ScrollContent, useContentPadding } from '../../../components/Screen';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../constants/layout';
import { TABULAR_DIGITS } from '../../../constants/typeScale';
import { useLocale } from '../../../hooks/useLocale';

/** A number shrinks to fit its column under a large text size instead of wrapping. */
function Cell({ column, ...textProps }) {
  return <AppText numberOfLines={1} adjustsFontSizeToFit style={styles[column]} {...textProps} />;
}

function HeaderRow() {
  const { columns } = useLocale().strings.detail;
  return (
    <View aria-hidden style={styles.header}>
      <CardSlice isFirst>
        <Row gap="xs" style={styles.row}>
          {Object.entries(columns).map(([column, title]) => (
            <Cell key={column} column={column} variant="captionStrong" color="mutedText">
              {title}
            </Cell>
          ))}
        </Row>
      </CardSlice>
    </View>
  );
}

function TrialRow({ trial, isLast }) {
  const { strings, format } = useLocale();
  const rtText = format.number(trial.rtMs, 1);
  const outcomeText = strings.outcomes[trial.outcome];
  const spokenRt = trial.rtMs === null ? strings.detail.noRt : `${rtText} ${strings.units.ms}`;
  return (
    <CardSlice isLast={isLast}>
      <Row
        testID="trial-row"
        accessible
        role="group"
        aria-label={strings.detail.trialDescription(
          trial.index,
          trial.isiMs,
          spokenRt,
          outcomeText,
        )}
        gap="xs"
        style={styles.row}
      >
        <Cell column="index" color="mutedText">
          {trial.index}
        </Cell>
        <Cell column="isi" color="secondaryText">
          {trial.isiMs}
        </Cell>
        <Cell column="rt" variant="bodyStrong">
          {rtText}
        </Cell>
        <Row style={styles.outcomeCell}>
          <OutcomePill outcome={trial.outcome} text={outcomeText} />
        </Row>
      </Row>
    </CardSlice>
  );
}

export function TrialTable({ trials }) {
  const { detail } = useLocale().strings;
  const contentPadding = useContentPadding();

  if (trials.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon="list-outline"
          title={detail.noTrialsTitle}
          message={detail.noTrialsMessage}
        />
      </ScrollContent>
    );
  }

  return (
    <>
      <HeaderRow />
      <FlashList
        data={trials}
        renderItem={({ item }) => <TrialRow trial={item} isLast={item === trials.at(-1)} />}
        tabIndex={0}
        contentContainerStyle={contentPadding}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg },
  row: { minHeight: TOUCH_TARGET_SIZE, paddingVertical: SPACING.xs },
  index: { ...TABULAR_DIGITS, flex: 42 },
  isi: { ...TABULAR_DIGITS, flex: 52, textAlign: 'right' },
  rt: { ...TABULAR_DIGITS, flex: 68, textAlign: 'right' },
  outcome: { flex: 104, textAlign: 'right' },
  outcomeCell: { flex: 104, justifyContent: 'flex-end' },
});
