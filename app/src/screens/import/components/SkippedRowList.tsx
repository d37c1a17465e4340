import type { ImportPlan } from '@moonwren/core';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, ListPanelItem, ListRow, SectionHeading } from '@components/ui';
import { joinDetails } from '@i18n/joinDetails';
import { SPACE } from '@theme/metrics';
import type { ImportFile } from '../buildPreview';

const VALUE_MAX_LENGTH = 60;

interface SkippedRowListProps {
  rows: ImportPlan['skippedRows'];
  files: readonly ImportFile[];
  babyName: string;
  /** Scrolls above the rows. */
  children: ReactNode;
}

export function SkippedRowList({ rows, files, babyName, children }: SkippedRowListProps) {
  const { t } = useTranslation('import');
  return (
    <FlashList
      tabIndex={0}
      data={rows}
      keyExtractor={({ fileIndex, line }) => `${fileIndex}:${line}`}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column style={styles.header}>
          {children}
          {rows.length > 0 && <SectionHeading title={t('skippedRows')} />}
        </Column>
      }
      renderItem={({ item: { fileIndex, line, reason, column, value = '' }, index }) => (
        <ListPanelItem index={index} count={rows.length}>
          <ListRow
            title={joinDetails(t('line', { line }), files.length > 1 && files[fileIndex]?.name)}
            summary={t(`reason.${reason}`, {
              column,
              value:
                value.length > VALUE_MAX_LENGTH ? `${value.slice(0, VALUE_MAX_LENGTH)}…` : value,
              name: babyName,
            })}
          />
        </ListPanelItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACE.gutter },
  header: { paddingBottom: SPACE.medium },
});
