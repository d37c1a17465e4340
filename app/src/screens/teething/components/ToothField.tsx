import { findTooth, type Eruption, type TeethingEvent, type ToothCode } from '@moonwren/core';
import Smile from 'lucide-react-native/icons/smile';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useField } from '@components/form';
import { ActionButton, ListPanel, ListRow, Sheet } from '@components/ui';
import { formatToothName, formatUsualAge } from '../formatTeething';
import { ToothChart } from './ToothChart';

interface ToothFieldProps {
  control: Control<TeethingEvent>;
  eruptions: readonly Eruption[];
  /** The only erupted tooth that can be chosen: that of the event being edited. */
  storedCode?: ToothCode;
}

export function ToothField({ control, eruptions, storedCode }: ToothFieldProps) {
  const { t } = useTranslation('teething');
  const [isChoosing, setIsChoosing] = useState(false);
  const { value, setValue } = useField<ToothCode, TeethingEvent, TeethingEvent>({
    control,
    name: 'tooth',
    label: t('tooth'),
  });
  const tooth = findTooth(value);

  function chooseTooth(code: ToothCode | undefined) {
    setValue(code);
    setIsChoosing(false);
  }

  return (
    <>
      <ListPanel>
        <ListRow
          icon={Smile}
          accent="health"
          title={tooth ? formatToothName(tooth) : t('form.chooseTooth')}
          summary={tooth ? formatUsualAge(tooth) : t('form.noTooth')}
          onPress={() => setIsChoosing(true)}
        />
      </ListPanel>
      {isChoosing && (
        <Sheet
          title={t('form.chooseTooth')}
          onClose={() => setIsChoosing(false)}
          footer={
            tooth && (
              <ActionButton
                emphasis="neutral"
                label={t('form.removeTooth')}
                onPress={() => chooseTooth(undefined)}
              />
            )
          }>
          <ToothChart
            eruptions={eruptions}
            isDisabled={(eruption) => eruption.tooth.code !== storedCode}
            onPress={({ code }) => chooseTooth(code)}
          />
        </Sheet>
      )}
    </>
  );
}
