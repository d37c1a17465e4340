import {
  buildNewbornDetails,
  createBirthChanges,
  type Birth,
  type Pregnancy,
} from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { useSelectedBaby } from '@hooks/useBabies';
import { useSaveChanges } from '@hooks/useSaveChanges';
import { useSession } from '@hooks/useServices';
import { createUserChange } from '@services/currentUser';
import { getCurrentInstant } from '@store/clock';
import { formatBabyNames } from '../formatPregnancy';

/** Returns the function that creates the babies, archives `pregnancy` and sets the mode in one write. */
export function useSaveBirth(pregnancy: Pregnancy) {
  const { t } = useTranslation('pregnancy');
  const session = useSession();
  const saveChanges = useSaveChanges();
  const { selectBaby } = useSelectedBaby();

  return async function saveBirth(birth: Birth): Promise<boolean> {
    const records = {
      pregnancies: session.database.queryRecords('pregnancies'),
      pregnancyEvents: session.database.queryRecords('pregnancyEvents', { running: true }),
    };
    const isSaved = await saveChanges(
      [
        ...createBirthChanges(pregnancy, birth, records, getCurrentInstant()),
        createUserChange(session, { mode: 'baby' }),
      ],
      { message: t('birth.saved', { names: formatBabyNames(birth.newborns) }) },
    );
    const [firstBaby] = buildNewbornDetails(pregnancy, birth);
    if (isSaved && firstBaby) {
      selectBaby(firstBaby.id);
    }
    return isSaved;
  };
}
