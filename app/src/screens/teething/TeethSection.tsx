import {
  listEruptions,
  listNextTeeth,
  type Baby,
  type Eruption,
  type ToothCode,
} from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Smile from 'lucide-react-native/icons/smile';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Column, LoadingView, Notice, Panel, Row, Typography } from '@components/ui';
import { useBabyEvents, useDatabaseStatus } from '@hooks/useRecords';
import { openEntry } from '@navigation/rootNavigation';
import { RecentEvents } from '@screens/health/components/RecentEvents';
import { HealthFrame } from '@screens/health/HealthFrame';
import { SIZE } from '@theme/metrics';
import { EruptionList } from './components/EruptionList';
import { ToothChart } from './components/ToothChart';
import { TOOTH_STATES, ToothShape } from './components/ToothShape';
import { formatToothName, formatUsualAge } from './formatTeething';

const RECENT_SYMPTOM_COUNT = 5;

function ToothLegend() {
  const { t } = useTranslation('teething');
  return (
    <Row aria-hidden wrap justify="center">
      {TOOTH_STATES.map((state) => (
        <Row key={state} gap="tiny">
          <ToothShape kind="centralIncisor" state={state} size={SIZE.icon} />
          <Typography variant="small" tone="textSoft">
            {t(`chart.state.${state}`)}
          </Typography>
        </Row>
      ))}
    </Row>
  );
}

function NextTeeth({ eruptions }: { eruptions: readonly Eruption[] }) {
  const { t } = useTranslation('teething');
  const nextTeeth = listNextTeeth(eruptions);
  const [tooth] = nextTeeth;
  if (!tooth) {
    return <Notice accent="health" icon={Smile} title={t('next.complete')} />;
  }
  return (
    <Panel>
      <Column gap="none">
        <Typography variant="smallLabel" tone="health">
          {t(eruptions.length === 0 ? 'next.firstTitle' : 'next.title')}
        </Typography>
        <Typography variant="strong">{formatToothName(tooth, nextTeeth.length)}</Typography>
        <Typography variant="detail" tone="textSoft">
          {t('next.detail', { usualAge: formatUsualAge(tooth) })}
        </Typography>
      </Column>
    </Panel>
  );
}

export function TeethSection({ baby }: { baby: Baby }) {
  const { t } = useTranslation('teething');
  const navigation = useNavigation();
  const isHistoryLoaded = useDatabaseStatus((status) => status.isHistoryLoaded);
  const events = useBabyEvents({ babyIds: [baby.id], types: ['teething'] });
  const eruptions = useMemo(() => listEruptions(events), [events]);
  const symptomEvents = events.filter(({ tooth, symptoms }) => !tooth || symptoms?.length);
  const openForm = (tooth?: ToothCode) =>
    navigation.navigate('Entry', { babyId: baby.id, type: 'teething', initialValues: { tooth } });

  const footer = (
    <ActionButton
      main
      accent="health"
      icon={Plus}
      label={t('logSymptoms')}
      onPress={() => openForm()}
    />
  );
  return (
    <HealthFrame baby={baby} section="teeth" footer={footer}>
      {isHistoryLoaded ? (
        <>
          <Panel>
            {eruptions.length === 0 && (
              <Typography variant="detail" tone="textSoft" align="center">
                {t('chart.hint')}
              </Typography>
            )}
            <ToothChart
              eruptions={eruptions}
              onPress={({ code }, eruption) =>
                eruption ? openEntry(eruption.event.id) : openForm(code)
              }
            />
            <ToothLegend />
          </Panel>
          <NextTeeth eruptions={eruptions} />
          {eruptions.length > 0 && <EruptionList baby={baby} eruptions={eruptions} />}
          <RecentEvents
            title={t('recentSymptoms')}
            events={symptomEvents.slice(0, RECENT_SYMPTOM_COUNT)}
          />
        </>
      ) : (
        <LoadingView />
      )}
    </HealthFrame>
  );
}
