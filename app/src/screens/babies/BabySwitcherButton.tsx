import type { Baby } from '@moonwren/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Glyph, Touchable, Typography } from '@components/ui';
import { useBabies } from '@hooks/useBabies';
import { BabySwitcherSheet } from './BabySwitcherSheet';
import { SIZE, SPACE } from '@theme/metrics';

/** The selected baby's name, which opens the switcher. Hidden while there is only one baby. */
export function BabySwitcherButton({ baby }: { baby: Baby }) {
  const { t } = useTranslation('timeline');
  const [isOpen, setIsOpen] = useState(false);
  if (useBabies().length <= 1) {
    return null;
  }
  return (
    <>
      <Touchable
        aria-label={t('switchBaby', { name: baby.name })}
        onPress={() => setIsOpen(true)}
        style={styles.button}>
        <Typography variant="strong" tone="brand" numberOfLines={1}>
          {baby.name}
        </Typography>
        <Glyph icon={ChevronDown} tone="brand" size={SIZE.smallIcon} />
      </Touchable>
      {isOpen && <BabySwitcherSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tiny,
    minHeight: SIZE.target,
    minWidth: SIZE.target,
    maxWidth: '30%',
  },
});
