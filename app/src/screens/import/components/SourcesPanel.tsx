import { TRACKER_SOURCES } from '@moonwren/core';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { Column, GlyphBadge, Panel, Row, Tag, Typography } from '@components/ui';

export function SourcesPanel() {
  const { t } = useTranslation('import');
  return (
    <Panel>
      <Row>
        <GlyphBadge icon={Download} accent="brand" />
        <Column fill>
          <Typography variant="heading" role="heading">
            {t('intro.title')}
          </Typography>
        </Column>
      </Row>
      <Typography tone="textSoft">{t('intro.message')}</Typography>
      <Typography variant="label" tone="textSoft">
        {t('intro.sources')}
      </Typography>
      <Row wrap gap="small">
        {TRACKER_SOURCES.map((source) => (
          <Tag key={source} label={t(`source.${source}`)} />
        ))}
      </Row>
    </Panel>
  );
}
