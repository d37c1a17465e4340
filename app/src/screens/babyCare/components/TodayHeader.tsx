import type { Baby } from '@moonwren/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SyncStatusLine } from '@components/SyncStatusLine';
import { Column, Glyph, Row, Touchable, Typography } from '@components/ui';
import { useCurrentDate } from '@hooks/useNow';
import { formatAge } from '@i18n/formatDuration';
import { BabySwitcherSheet } from '@screens/babies/BabySwitcherSheet';
import { BabyAvatar } from '@screens/babies/components/BabyAvatar';
import { SPACE } from '@theme/metrics';

export function TodayHeader({ baby: { name, birthDate } }: { baby: Baby }) {
  const { t } = useTranslation('babies');
  const age = formatAge(birthDate, useCurrentDate());
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  return (
    <Row>
      <Touchable
        aria-label={t('switcher.open', { name, age })}
        onPress={() => setIsSwitcherOpen(true)}
        style={styles.baby}>
        <BabyAvatar name={name} />
        <Column gap="none" fill>
          <Row gap="tiny" wrap={false}>
            <Typography variant="title" numberOfLines={1}>
              {name}
            </Typography>
            <Glyph icon={ChevronDown} />
          </Row>
          <Typography variant="detail" tone="textSoft">
            {age}
          </Typography>
        </Column>
      </Touchable>
      <SyncStatusLine />
      {isSwitcherOpen && <BabySwitcherSheet onClose={() => setIsSwitcherOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  baby: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.medium },
});
