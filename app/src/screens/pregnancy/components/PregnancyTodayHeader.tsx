import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncStatusLine } from '@components/SyncStatusLine';
import { Column, Glyph, Row, Touchable, Typography } from '@components/ui';
import { useBabies } from '@hooks/useBabies';
import { useCurrentDate } from '@hooks/useNow';
import { formatCalendarDate } from '@i18n/formatTime';
import { BabySwitcherSheet } from '@screens/babies/BabySwitcherSheet';
import { useIsCompactWindow } from '../hooks/useIsCompactWindow';

/** The date, title and sync state. The title opens the switcher if the user has a baby. */
export function PregnancyTodayHeader({ hasPregnancy }: { hasPregnancy: boolean }) {
  const { t } = useTranslation(['pregnancy', 'common']);
  const today = useCurrentDate();
  const hasBabies = useBabies().length > 0;
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  // A title that wrapped beside a longer sync state would shift the content after each save.
  const titleKey = useIsCompactWindow() || hasBabies ? 'shortTitle' : 'title';
  const title = t(hasPregnancy ? titleKey : 'common:tabs.Today');
  const heading = (
    <>
      <Typography variant="detail" tone="textSoft">
        {formatCalendarDate(today, 'long')}
      </Typography>
      <Row gap="tiny">
        <Typography variant="title" role={hasBabies ? undefined : 'heading'}>
          {title}
        </Typography>
        {hasBabies && <Glyph icon={ChevronDown} />}
      </Row>
    </>
  );
  return (
    <Row>
      <Column gap="none" fill>
        {hasBabies ? (
          <Touchable
            aria-label={t('openSwitcher', { title })}
            onPress={() => setIsSwitcherOpen(true)}>
            {heading}
          </Touchable>
        ) : (
          heading
        )}
      </Column>
      <SyncStatusLine />
      {isSwitcherOpen && <BabySwitcherSheet onClose={() => setIsSwitcherOpen(false)} />}
    </Row>
  );
}
