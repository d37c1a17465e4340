import { isTimerEvent, type Baby, type TimerType } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import { ActionButton, Column, Panel, Typography } from '@components/ui';
import { useDevicePreference } from '@hooks/useDevicePreference';
import { useRecord } from '@hooks/useRecords';
import { getEventPresentation } from '@screens/entries/presentations';
import { describeLongTimer } from '../describeTimer';
import { getUnconfirmedStopKey, type UnconfirmedStop } from '../unconfirmedStops';

/** Asks about an `UnconfirmedStop` until it is confirmed, or its end is changed on any device. */
export function LongTimerPrompt({ baby, type }: { baby: Baby; type: TimerType }) {
  const { navigate } = useNavigation();
  const [stop, setStop] = useDevicePreference<UnconfirmedStop>(
    getUnconfirmedStopKey(baby.id, type),
  );
  const timer = useRecord('babyEvents', stop?.eventId);

  if (timer === undefined || !isTimerEvent(timer) || timer.end !== stop?.end) {
    return null;
  }
  const { title, message, confirmLabel, changeLabel } = describeLongTimer(timer, baby.name);

  return (
    <Panel>
      <Column gap="tiny">
        <Typography variant="strong" role="heading">
          {title}
        </Typography>
        <Typography variant="detail" tone="textSoft">
          {message}
        </Typography>
      </Column>
      <Column gap="small">
        <ActionButton
          accent={getEventPresentation(type).category}
          label={confirmLabel}
          onPress={() => setStop(undefined)}
        />
        <ActionButton
          emphasis="neutral"
          label={changeLabel}
          onPress={() => navigate('TimerEnd', { timer })}
        />
      </Column>
    </Panel>
  );
}
