import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  Column,
  EmptyView,
  FieldFrame,
  GlyphBadge,
  Panel,
  RadioChips,
  Row,
  Screen,
  Typography,
} from '@components/ui';
import { useCurrentDate } from '@hooks/useNow';
import { useHasPremium } from '@hooks/usePremium';
import { useDatabaseStatus } from '@hooks/useRecords';
import { DownloadStatus } from '@screens/babies/RequireBaby';
import {
  isRangeReversed,
  RangeFields,
  resolveRange,
  type RangeChoice,
} from './components/RangeFields';
import { formatDateRange } from './formatDateRange';
import { useExportSubjects } from './hooks/useExportSubjects';
import { useShareExport } from './hooks/useShareExport';

function ExportForm() {
  const { t } = useTranslation('export');
  const today = useCurrentDate();
  const shareExport = useShareExport();
  const { subjects, defaultId } = useExportSubjects();
  const [subjectId, setSubjectId] = useState(defaultId);
  const [rangeChoice, setRangeChoice] = useState<RangeChoice>('all');
  const [isExporting, setIsExporting] = useState(false);
  const subject = subjects.find(({ id }) => id === subjectId) ?? subjects[0];
  const range = resolveRange(rangeChoice, today);

  if (subject === undefined) {
    return (
      <Screen title={t('title')}>
        <EmptyView icon={FileSpreadsheet} title={t('empty.title')} message={t('empty.message')} />
      </Screen>
    );
  }

  const footer = (
    <ActionButton
      main
      icon={Share}
      label={t('share')}
      isBusy={isExporting}
      disabled={isRangeReversed(rangeChoice)}
      onPress={async () => {
        setIsExporting(true);
        await shareExport(subject, range ?? {});
        setIsExporting(false);
      }}
    />
  );
  return (
    <Screen title={t('title')} footer={footer}>
      {subjects.length > 1 && (
        <FieldFrame label={t('subject')}>
          <RadioChips
            label={t('subject')}
            options={subjects.map(({ id, label }) => ({ value: id, label }))}
            value={subject.id}
            onChange={setSubjectId}
          />
        </FieldFrame>
      )}
      <RangeFields choice={rangeChoice} onChange={setRangeChoice} />
      <Panel>
        <Row>
          <GlyphBadge icon={FileSpreadsheet} accent="brand" />
          <Column gap="none" fill>
            <Typography variant="strong">{subject.label}</Typography>
            <Typography variant="detail" tone="textSoft">
              {range ? formatDateRange(range.firstDate, range.lastDate) : t('allDates')}
            </Typography>
          </Column>
        </Row>
        <Typography variant="detail">{t(`contents.${subject.kind}`)}</Typography>
      </Panel>
      <Typography variant="small" tone="textSoft">
        {t('format')}
      </Typography>
    </Screen>
  );
}

export function ExportScreen() {
  const { t } = useTranslation('export');
  const { navigate } = useNavigation();
  const hasPremium = useHasPremium();
  const hasCompletedPull = useDatabaseStatus((status) => status.hasCompletedPull);

  if (!hasCompletedPull) {
    return (
      <Screen title={t('title')}>
        <DownloadStatus />
      </Screen>
    );
  }
  if (!hasPremium) {
    const footer = (
      <ActionButton main label={t('locked.action')} onPress={() => navigate('Paywall')} />
    );
    return (
      <Screen title={t('title')} footer={footer}>
        <EmptyView icon={FileSpreadsheet} title={t('locked.title')} message={t('locked.message')} />
      </Screen>
    );
  }
  return <ExportForm />;
}
