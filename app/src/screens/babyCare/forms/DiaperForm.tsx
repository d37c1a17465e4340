import {
  classifyStoolColor,
  DIAPER_KINDS,
  STOOL_COLORS,
  type BabyEventOf,
  type StoolColor,
} from '@moonwren/core';
import { omit } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipField, SegmentedField, useValidatedForm, validateDraft } from '@components/form';
import { Notice } from '@components/ui';
import { useRecord } from '@hooks/useRecords';
import { EventFormScreen } from '@screens/entries/EventFormScreen';
import type { EventFormProps } from '@screens/entries/types';
import { useInitialEvent } from '@screens/entries/useEventForm';
import { useStopTimer } from '@screens/timers/hooks/useStopTimer';
import { CORNER, SIZE } from '@theme/metrics';
import { createThemedStyles } from '@theme/PaletteContext';
import { STOOL_SWATCHES } from '@theme/stoolSwatches';
import { EventTimeFields } from './EventTimeFields';

function StoolSwatch({ color }: { color: StoolColor }) {
  return <View style={[useStyles().swatch, { backgroundColor: STOOL_SWATCHES[color] }]} />;
}

export function DiaperForm(props: EventFormProps<'diaper'>) {
  const { t } = useTranslation(['babyCare', 'entries']);
  const { getWakeActions } = useStopTimer();
  const form = useValidatedForm<BabyEventOf<'diaper'>>(
    useInitialEvent('diaper', props, { diaper: 'wet' }),
    (draft) =>
      validateDraft('babyEvents', draft.diaper === 'wet' ? omit(draft, ['stoolColor']) : draft),
  );
  const { control } = form;
  const [babyId, start, kind, color] = useWatch({
    control,
    name: ['babyId', 'start', 'diaper', 'stoolColor'],
  });
  const baby = useRecord('babies', babyId) ?? props.baby;
  const advice = color && kind !== 'wet' ? classifyStoolColor(color, baby, start) : 'usual';

  return (
    <EventFormScreen
      title={t('entries:category.diaper')}
      accent="diaper"
      form={form}
      event={props.event}
      getToastActions={getWakeActions}>
      <SegmentedField
        control={control}
        name="diaper"
        label={t('diaper.contents')}
        options={DIAPER_KINDS.map((value) => ({ value, label: t(`diaper.kind.${value}`) }))}
      />
      {kind !== 'wet' && (
        <ChipField
          control={control}
          name="stoolColor"
          label={t('diaper.colorLabel')}
          accent="diaper"
          options={STOOL_COLORS.map((value) => ({
            value,
            label: t(`diaper.color.${value}`),
            leading: <StoolSwatch color={value} />,
          }))}
        />
      )}
      {advice !== 'usual' && (
        <Notice
          accent={advice === 'meconium' ? 'diaper' : 'danger'}
          title={t(`diaper.advice.${advice}.title`)}
          message={t(`diaper.advice.${advice}.message`)}
        />
      )}
      <EventTimeFields control={control} />
    </EventFormScreen>
  );
}

const useStyles = createThemedStyles((palette) => ({
  swatch: {
    width: SIZE.smallIcon,
    height: SIZE.smallIcon,
    borderRadius: CORNER.round,
    borderWidth: SIZE.outline,
    borderColor: palette.textMuted,
  },
}));
