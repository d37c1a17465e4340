import {
  listEruptions,
  supersedeEarlierEruptions,
  TEETHING_SYMPTOMS,
  validateTeethingEvent,
  type DraftChange,
  type TeethingEvent,
} from '@moonwren/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipField, InstantField, useValidatedForm, validateDraft } from '@components/form';
import { Notice } from '@components/ui';
import { useBabies } from '@hooks/useBabies';
import { useBabyEvents } from '@hooks/useRecords';
import { EventFormScreen } from '@screens/entries/EventFormScreen';
import type { EventFormProps } from '@screens/entries/types';
import { useInitialEvent } from '@screens/entries/useEventForm';
import { ToothField } from './components/ToothField';

function FeverNotice({ babyId }: { babyId: string }) {
  const { t } = useTranslation('teething');
  const navigation = useNavigation();
  const openTemperatureForm = () =>
    navigation.dispatch(StackActions.push('Entry', { babyId, type: 'temperature' }));
  return (
    <Notice
      accent="health"
      icon={Thermometer}
      title={t('fever.title')}
      message={t('fever.message')}
      action={{ label: t('fever.action'), onPress: openTemperatureForm }}
    />
  );
}

export function TeethingForm(props: EventFormProps<'teething'>) {
  const { t } = useTranslation(['teething', 'entries']);
  const { event } = props;
  const babies = useBabies();
  const form = useValidatedForm<TeethingEvent>(useInitialEvent('teething', props), (draft) => {
    const result = validateDraft('babyEvents', draft);
    const { birthDate } = babies.find(({ id }) => id === draft.babyId) ?? props.baby;
    return result.success ? validateTeethingEvent(result.record, birthDate) : result;
  });
  const { control } = form;
  const [babyId, tooth] = useWatch({ control, name: ['babyId', 'tooth'] });
  const events = useBabyEvents({ types: ['teething'] });
  const eruptions = listEruptions(events.filter((other) => other.babyId === babyId));

  function getDuplicateChanges(savedEvent: TeethingEvent): DraftChange[] {
    const isDateCorrected = savedEvent.id === event?.id && savedEvent.start !== event.start;
    const duplicates = isDateCorrected ? supersedeEarlierEruptions(savedEvent, events) : [];
    return duplicates.map((record) => ({ collection: 'babyEvents', record }));
  }

  return (
    <EventFormScreen
      title={t(tooth ? 'tooth' : 'teething')}
      accent="health"
      form={form}
      event={event}
      getRelatedChanges={getDuplicateChanges}>
      <ToothField control={control} eruptions={eruptions} storedCode={event?.tooth} />
      <InstantField
        control={control}
        name="start"
        label={tooth ? t('chart.state.erupted') : t('entries:time')}
        shortcutMinutes={[]}
        errorMessages={{ before_birth: t('form.beforeBirth') }}
      />
      <ChipField
        isMultiple
        control={control}
        name="symptoms"
        label={t('symptomsLabel')}
        accent="health"
        errorMessages={{ details_required: t('form.detailsRequired') }}
        options={TEETHING_SYMPTOMS.map((value) => ({ value, label: t(`symptom.${value}`) }))}
      />
      <FeverNotice babyId={babyId} />
    </EventFormScreen>
  );
}
