import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useLocale } from '../../hooks/useLocale';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconRow } from '../IconRow';
import { Pill } from '../Pill';

/** One written file. The whole row shares it. */
export function ExportFileRow({ file, onShare }) {
  const { strings } = useLocale();
  const title = strings.export.tables[file.tableName];
  const rowCount = strings.export.rowCount(file.rowCount);
  return (
    <Card
      testID={`share-${file.tableName}-button`}
      label={`${strings.export.shareTable(title)}, ${rowCount}, ${file.fileName}`}
      style={styles.card}
      onPress={() => onShare(file)}
    >
      <IconRow
        icon="document-text-outline"
        title={title}
        caption={rowCount}
        trailing={<Pill tone="accent" icon="share-outline" text={strings.export.share} />}
      />
      <AppText variant="caption" color="secondaryText" style={styles.fileName}>
        {file.fileName}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
  fileName: { fontSize: 12 },
});
