import { createBottleEvents, type BabyEventOf, type DraftChange } from '@moonwren/core';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Typography } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { useSession } from '@hooks/useServices';
import { getCurrentInstant } from '@store/clock';
import type { BottleValues } from './bottleParams';
import { DrawPicker } from './components/DrawPicker';
import { useStashSnapshot, useStashSummary } from './hooks/useStash';
import { readStash, selectSupplyStates } from './readStash';
import { toStashChanges } from './stashChanges';

type Bottle = BabyEventOf<'feed_bottle'>;
type BottleForm = UseFormReturn<BottleValues, unknown, Bottle>;

function BottleDrawsField({ form, storedBottle }: { form: BottleForm; storedBottle?: Bottle }) {
  const { t } = useTranslation('stash');
  const { containerIds, ...values } = useWatch({ control: form.control }) as BottleValues;
  const { index } = useStashSnapshot();
  const summary = useStashSummary(values.babyId);
  const now = useNow();
  if (values.milkType !== 'breast_milk') {
    return null;
  }
  if (summary === undefined) {
    return (
      !index.isEmpty() && (
        <Typography variant="detail" tone="textSoft">
          {t('picker.loading')}
        </Typography>
      )
    );
  }
  // The amount is null or NaN while its text is empty or invalid.
  const bottle = { ...values, amountMl: values.amountMl || 0 };
  return (
    <DrawPicker
      query={{ index, candidates: summary.usable, bottle, storedBottle, containerIds, now }}
      onChange={(ids) => form.setValue('containerIds', ids, { shouldDirty: true })}
    />
  );
}

/** Connects the bottle form to the stash. The choice is a form value, so it outlives this hook. */
export function useBottleDraws(
  form: UseFormReturn<Bottle, unknown, Bottle>,
  storedBottle: Bottle | undefined,
) {
  const { database } = useSession();
  const bottleForm = form as unknown as BottleForm;

  /** Just after launch, the milk to use first may be in a container that has not loaded yet. */
  async function confirmSave({ milkType }: Bottle): Promise<boolean> {
    if (milkType === 'breast_milk' && !readStash(database).index.isEmpty()) {
      await database.waitForHistory();
    }
    return true;
  }

  /** Returns the events to save with each written version of the bottle, deleted ones included. */
  function getRelatedChanges(bottle: Bottle): DraftChange[] {
    const snapshot = readStash(database);
    return toStashChanges(
      createBottleEvents({
        index: snapshot.index,
        candidates: selectSupplyStates(snapshot, bottle.babyId, database.queryRecords('babies')),
        bottle,
        storedBottle,
        containerIds: bottleForm.getValues('containerIds'),
        now: getCurrentInstant(),
      }),
    );
  }

  const picker = <BottleDrawsField form={bottleForm} storedBottle={storedBottle} />;
  return { picker, confirmSave, getRelatedChanges };
}
