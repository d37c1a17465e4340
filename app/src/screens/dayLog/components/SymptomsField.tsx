import {
  getSeverity,
  isCatalogSymptom,
  isSymptomOffered,
  listGroupSymptoms,
  MAX_SYMPTOM_COUNT,
  setSymptom,
  SYMPTOM_GROUPS,
  toggleSymptom,
  type LoggedSymptoms,
  type LogStage,
} from '@moonwren/core';
import { difference, intersection, uniq } from 'es-toolkit';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton, ChipRow, Column, FieldFrame, Notice, Panel } from '@components/ui';
import { SeverityControl } from '@screens/symptoms/components/SeverityControl';
import { SymptomChip } from '@screens/symptoms/components/SymptomChip';
import type { DayLogFormState } from '../hooks/useDayLogForm';
import type { SymptomChoices } from '../hooks/useSymptomChoices';
import { CustomSymptomField } from './CustomSymptomField';

interface SymptomPickerProps {
  label: string;
  symptoms: readonly string[];
  logged: LoggedSymptoms;
  onChange(logged: LoggedSymptoms): void;
}

/** Severity controls follow the chips, so that selecting a chip never moves it. */
function SymptomPicker({ label, symptoms, logged, onChange }: SymptomPickerProps) {
  return (
    <Column gap="small">
      <ChipRow label={label}>
        {symptoms.map((symptom) => (
          <SymptomChip
            key={symptom}
            symptom={symptom}
            logged={logged}
            onPress={() => onChange(toggleSymptom(logged, symptom))}
          />
        ))}
      </ChipRow>
      {intersection(uniq(logged.symptoms), symptoms).map((symptom) => (
        <SeverityControl
          key={symptom}
          symptom={symptom}
          severity={getSeverity(logged, symptom)}
          onChange={(severity) => onChange(setSymptom(logged, symptom, severity))}
        />
      ))}
    </Column>
  );
}

interface SymptomsFieldProps {
  form: DayLogFormState;
  stage: LogStage;
  choices: SymptomChoices;
}

export function SymptomsField({ form, stage, choices }: SymptomsFieldProps) {
  const { t } = useTranslation('dayLog');
  const { control } = form;
  const { errors } = useFormState({ control, name: ['symptoms', 'typedSymptom'] });
  const [isExpansionRequested, setIsExpansionRequested] = useState(false);
  const isExpanded = isExpansionRequested || errors.typedSymptom !== undefined;
  const { field: symptomsField } = useController({ control, name: 'symptoms' });
  const { field: severitiesField } = useController({ control, name: 'severities' });
  const logged = { symptoms: symptomsField.value, severities: severitiesField.value };
  const { primarySymptoms, customSymptoms, appendSymptoms } = choices;

  function setLogged({ symptoms, severities = [] }: LoggedSymptoms) {
    symptomsField.onChange(symptoms);
    severitiesField.onChange(severities);
  }

  function addTypedSymptom(symptom: string) {
    if (!isCatalogSymptom(symptom) || !isSymptomOffered(symptom, stage)) {
      appendSymptoms('customSymptoms', [symptom]);
    }
    setLogged(setSymptom(logged, symptom));
  }

  function toggleGroups() {
    appendSymptoms('primarySymptoms', logged.symptoms);
    setIsExpansionRequested(!isExpanded);
  }

  function renderGroup(label: string, groupSymptoms: readonly string[]) {
    const symptoms = difference(groupSymptoms, primarySymptoms);
    return (
      symptoms.length > 0 && (
        <FieldFrame key={label} label={label}>
          <SymptomPicker label={label} symptoms={symptoms} logged={logged} onChange={setLogged} />
        </FieldFrame>
      )
    );
  }

  return (
    <Panel title={t('symptoms')}>
      <SymptomPicker
        label={t('symptoms')}
        symptoms={primarySymptoms}
        logged={logged}
        onChange={setLogged}
      />
      <ActionButton
        label={t(isExpanded ? 'showFewerSymptoms' : 'showAllSymptoms')}
        icon={isExpanded ? ChevronUp : ChevronDown}
        aria-expanded={isExpanded}
        onPress={toggleGroups}
      />
      {isExpanded && (
        <>
          {SYMPTOM_GROUPS.map((group) =>
            renderGroup(t(`group.${group}`), listGroupSymptoms(group, stage)),
          )}
          {renderGroup(t('group.custom'), customSymptoms)}
          <CustomSymptomField form={form} customSymptoms={customSymptoms} onAdd={addTypedSymptom} />
        </>
      )}
      {errors.symptoms && (
        <Notice accent="danger" message={t('tooManySymptoms', { max: MAX_SYMPTOM_COUNT })} />
      )}
    </Panel>
  );
}
