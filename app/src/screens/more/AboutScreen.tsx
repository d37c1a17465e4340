import { useTranslation } from 'react-i18next';
import { BrandMark } from '@components/BrandMark';
import {
  Column,
  ListPanel,
  ListRow,
  Panel,
  Row,
  Screen,
  SectionHeading,
  Typography,
} from '@components/ui';
import { SIZE } from '@theme/metrics';
import { version } from '../../../package.json';

const CREDITS = ['growth', 'health', 'design'] as const;

export function AboutScreen() {
  const { t } = useTranslation(['more', 'common']);
  return (
    <Screen title={t('about.title')}>
      <Row gap="medium">
        <BrandMark size={SIZE.mainButton} />
        <Column gap="none" fill>
          <Typography variant="heading">{t('common:appName')}</Typography>
          <Typography variant="detail" tone="textSoft">
            {t('about.version', { version })}
          </Typography>
        </Column>
      </Row>
      <Panel title={t('about.disclaimerTitle')}>
        <Typography variant="detail" tone="textSoft">
          {t('about.disclaimer')}
        </Typography>
        <Typography variant="detail">{t('about.emergency')}</Typography>
      </Panel>
      <SectionHeading title={t('about.creditsTitle')} />
      <ListPanel>
        {CREDITS.map((credit) => (
          <ListRow
            key={credit}
            title={t(`about.${credit}.title`)}
            summary={t(`about.${credit}.summary`)}
          />
        ))}
      </ListPanel>
    </Screen>
  );
}
