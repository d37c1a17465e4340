import type { Baby, Mode } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import BabyIcon from 'lucide-react-native/icons/baby';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { ActionButton, GlyphButton, ListPanel, ListRow, Sheet } from '@components/ui';
import { useBabies, useSelectedBaby } from '@hooks/useBabies';
import { useCurrentDate } from '@hooks/useNow';
import { useUpdateUser, useUser } from '@hooks/useUser';
import { formatAge } from '@i18n/formatDuration';
import { formatCalendarDate } from '@i18n/formatTime';
import { joinDetails } from '@i18n/joinDetails';
import { MODE_OPTIONS } from '@screens/onboarding/modeOptions';
import { useActivePregnancy } from '@screens/pregnancy/hooks/useActivePregnancy';

/** Chooses between the user's babies and an active pregnancy, switching the mode to match. */
export function BabySwitcherSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('babies');
  const { navigate } = useNavigation();
  const today = useCurrentDate();
  const user = useUser();
  const updateUser = useUpdateUser();
  const babies = useBabies();
  const { baby: selectedBaby, selectBaby } = useSelectedBaby();
  const pregnancy = useActivePregnancy();

  const closeBefore = (action: () => unknown) => () => {
    onClose();
    return action();
  };
  const switchMode = (mode: Mode) => mode === user.mode || updateUser({ mode });

  function renderBaby({ id, name, birthDate, ownerId }: Baby) {
    const isSelected = user.mode === 'baby' && id === selectedBaby?.id;
    const editButton = ownerId === user.id && (
      <GlyphButton
        icon={Pencil}
        label={t('switcher.edit', { name })}
        onPress={closeBefore(() => navigate('BabyProfile', { babyId: id }))}
      />
    );
    return (
      <ListRow
        key={id}
        icon={isSelected ? Check : BabyIcon}
        accent={isSelected ? 'brand' : 'feed'}
        title={name}
        summary={joinDetails(formatAge(birthDate, today), isSelected && t('switcher.selected'))}
        action={editButton}
        onPress={closeBefore(() => {
          selectBaby(id);
          return switchMode('baby');
        })}
      />
    );
  }

  return (
    <Sheet
      title={t('switcher.title')}
      onClose={onClose}
      footer={
        <ActionButton
          icon={Plus}
          label={t('add')}
          onPress={closeBefore(() => navigate('BabySetup'))}
        />
      }>
      <ListPanel>
        {babies.map(renderBaby)}
        {pregnancy && (
          <ListRow
            icon={user.mode === 'pregnant' ? Check : MODE_OPTIONS.pregnant.icon}
            title={t('switcher.pregnancy')}
            summary={joinDetails(
              t('switcher.due', { date: formatCalendarDate(pregnancy.dueDate) }),
              user.mode === 'pregnant' && t('switcher.selected'),
            )}
            onPress={closeBefore(() => switchMode('pregnant'))}
          />
        )}
      </ListPanel>
    </Sheet>
  );
}
