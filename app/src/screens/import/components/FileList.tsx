import { MAX_IMPORT_MEGABYTES } from '@moonwren/core';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, GlyphButton, ListPanel, ListRow, Typography } from '@components/ui';
import { joinDetails } from '@i18n/joinDetails';
import { SPACE } from '@theme/metrics';
import type { ImportFile } from '../buildPreview';

function FileRow({ file, onRemove }: { file: ImportFile; onRemove(): void }) {
  const { t } = useTranslation('import');
  const { csv, failure } = file;
  const name = file.name || t('unnamedFile');
  return (
    <Column gap="none">
      <ListRow
        icon={failure ? TriangleAlert : FileSpreadsheet}
        accent={failure ? 'danger' : 'brand'}
        title={name}
        summary={
          csv &&
          joinDetails(t(`source.${csv.source}`), csv.childNames.length === 1 && csv.childNames[0])
        }
        action={<GlyphButton icon={X} label={t('removeFile', { name })} onPress={onRemove} />}
      />
      {failure && (
        <Typography variant="detail" tone="danger" role="alert" style={styles.failure}>
          {t(`fileError.${failure.code}`, {
            detail: failure.detail,
            megabytes: MAX_IMPORT_MEGABYTES,
          })}
        </Typography>
      )}
    </Column>
  );
}

export function FileList({
  files,
  onRemove,
}: {
  files: readonly ImportFile[];
  onRemove(fileIndex: number): void;
}) {
  return (
    <ListPanel>
      {files.map((file, index) => (
        <FileRow key={index} file={file} onRemove={() => onRemove(index)} />
      ))}
    </ListPanel>
  );
}

const styles = StyleSheet.create({
  failure: { paddingBottom: SPACE.medium },
});
