import { useTranslation } from 'react-i18next';
import { useBabies } from '@hooks/useBabies';

/** Returns a function that words a toast such as "Bottle saved", naming the baby if there are several. */
export function useEntryMessage() {
  const { t } = useTranslation('entries');
  const babies = useBabies();
  return (outcome: 'saved' | 'deleted', entry: string, babyId: string): string => {
    const name = babies.length > 1 ? babies.find(({ id }) => id === babyId)?.name : undefined;
    return name === undefined ? t(outcome, { entry }) : t(`${outcome}ForBaby`, { entry, name });
  };
}
