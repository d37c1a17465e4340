import { createRecordId, DIAPER_KINDS, type Baby, type DiaperKind } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import Droplets from 'lucide-react-native/icons/droplets';
import { useTranslation } from 'react-i18next';
import { ActionButton, Row } from '@components/ui';
import { useAuthorLabel } from '@hooks/useAuthorLabel';
import { useNow } from '@hooks/useNow';
import { useSaveChanges } from '@hooks/useSaveChanges';
import { formatTimeSince } from '@i18n/formatDuration';
import { formatClockTime } from '@i18n/formatTime';
import { openEntry } from '@navigation/rootNavigation';
import { useEntryMessage } from '@screens/entries/useEntryMessage';
import { useStopTimer } from '@screens/timers/hooks/useStopTimer';
import { getCurrentInstant } from '@store/clock';
import { getDiaperTitle } from '../describeEvents';
import { useLastEvent } from '../hooks/useLastEvent';
import { CareCard } from './CareCard';

export function DiaperCard({ baby: { id: babyId } }: { baby: Baby }) {
  const { t } = useTranslation(['babyCare', 'common']);
  const { navigate } = useNavigation();
  const now = useNow();
  const lastDiaper = useLastEvent(babyId, ['diaper']);
  const getAuthorLabel = useAuthorLabel();
  const getMessage = useEntryMessage();
  const saveChanges = useSaveChanges();
  const { getWakeActions } = useStopTimer();

  function logDiaper(diaper: DiaperKind) {
    const start = getCurrentInstant();
    const record = { id: createRecordId(), babyId, type: 'diaper', start, diaper } as const;
    return saveChanges([{ collection: 'babyEvents', record }], {
      message: getMessage('saved', getDiaperTitle(record), babyId),
      actions: [
        ...getWakeActions(record),
        { label: t('common:edit'), onPress: () => openEntry(record.id) },
      ],
    });
  }

  return (
    <CareCard
      icon={Droplets}
      accent="diaper"
      label={t('diaper.last')}
      value={lastDiaper && formatTimeSince(lastDiaper.start, now)}
      details={
        lastDiaper && [
          t(`diaper.summary.${lastDiaper.diaper}`),
          getAuthorLabel(lastDiaper) ?? formatClockTime(lastDiaper.start),
        ]
      }
      onOpen={() =>
        lastDiaper ? openEntry(lastDiaper.id) : navigate('Entry', { babyId, type: 'diaper' })
      }>
      <Row align="stretch">
        {DIAPER_KINDS.map((kind) => (
          <ActionButton
            key={kind}
            fill
            accent="diaper"
            label={t(`diaper.kind.${kind}`)}
            onPress={() => logDiaper(kind)}
          />
        ))}
      </Row>
    </CareCard>
  );
}
