import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncStatusLine } from '@components/SyncStatusLine';
import { Column, Glyph, Row, Touchable, Typography } from '@components/ui';
import { useBabies } from '@hooks/useBabies';
import { useIsCompactWindow } from '@theme/WindowWidthContext';
import { useCurrentDate } from '@hooks/useNow';
import { formatCalendarDate } from '@i18n/formatTime';
import { BabySwitcherSheet } from './BabySwitcherSheet';

interface ModeTodayHeaderProps {
  title: string;
  /** Replaces `title` in a compact window and beside the switcher's icon. */
  shortTitle: string;
}

/** The date, title and sync state. The title opens the switcher if the user has a baby. */
export function ModeTodayHeader({ title: fullTitle, shortTitle }: ModeTodayHeaderProps) {
  const { t } = useTranslation('babies');
  const today = useCurrentDate();
  const hasBabies = useBabies().length > 0;
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  // A title that wrapped beside a longer sync state would shift the content after each save.
  const title = useIsCompactWindow() || hasBabies ? shortTitle : fullTitle;
  const heading = (
    <>
      <Typography variant="detail" tone="textSoft">
        {formatCalendarDate(today, 'long')}
      </Typography>
      <Row gap="tiny" wrap={false}>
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
            aria-label={t('switcher.openFromMode', { title })}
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
