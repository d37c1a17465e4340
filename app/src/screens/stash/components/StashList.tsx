import { isFrozen, sumRemainingMl, type ContainerState } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  EmptyView,
  GlyphButton,
  ListPanelItem,
  LoadingView,
  Panel,
  Row,
  SegmentedControl,
  Typography,
} from '@components/ui';
import { useUnits } from '@hooks/useUser';
import { joinDetails } from '@i18n/joinDetails';
import { SPACE } from '@theme/metrics';
import { useIsCompactWindow } from '@theme/WindowWidthContext';
import { LOCATION_ICONS } from '../containerStyles';
import { formatStashTotal } from '../formatStash';
import { useStashSummary } from '../hooks/useStash';
import { ContainerRow } from './ContainerRow';
import { StashNotices } from './StashNotices';
import { StashTitle } from './StashTitle';

const SECTIONS = ['unfrozen', 'frozen'] as const;
type Section = (typeof SECTIONS)[number];

function selectSection(states: readonly ContainerState[], section: Section): ContainerState[] {
  return states.filter((state) => isFrozen(state) === (section === 'frozen'));
}

/** The stash in the order of use, then expired milk. `header` scrolls with it. */
export function StashList({ babyId, header }: { babyId: string; header: ReactNode }) {
  const { t } = useTranslation('stash');
  const { navigate } = useNavigation();
  const units = useUnits();
  const isCompactWindow = useIsCompactWindow();
  const summary = useStashSummary(babyId);
  const [chosenSection, setChosenSection] = useState<Section>();

  const { usable = [], expired = [] } = summary ?? {};
  const states = [...usable, ...expired];
  const section = chosenSection ?? (states.every(isFrozen) ? 'frozen' : 'unfrozen');
  const rows = selectSection(states, section);
  const [firstToUse] = selectSection(usable, section);
  const isAllInFridge = selectSection(states, 'unfrozen').every(
    ({ location }) => location === 'fridge',
  );
  const sectionNames = {
    unfrozen: t(isAllInFridge ? 'location.fridge' : 'unfrozen'),
    frozen: t('location.freezer'),
  };
  const sectionOptions = SECTIONS.map((value) => {
    const total = formatStashTotal(sumRemainingMl(selectSection(usable, value)), units);
    return { value, label: joinDetails(sectionNames[value], total) };
  });
  const addAction = { label: t('add'), onPress: () => navigate('MilkContainerForm', { babyId }) };
  const addButton = states.length > 0 && <GlyphButton icon={Plus} accent="pump" {...addAction} />;

  const listHeader = (
    <Column style={styles.header}>
      {header}
      <Row>
        <Column fill>
          <StashTitle babyId={babyId} usable={usable} />
        </Column>
        {isCompactWindow && addButton}
      </Row>
      {summary ? <StashNotices summary={summary} /> : <LoadingView />}
      {states.length > 0 && (
        <Row>
          <Column fill>
            <SegmentedControl<Section>
              label={t('section')}
              options={sectionOptions}
              value={section}
              onChange={setChosenSection}
            />
          </Column>
          {!isCompactWindow && addButton}
        </Row>
      )}
    </Column>
  );
  const emptyContent =
    states.length > 0 ? (
      <Typography tone="textSoft">{t(`empty.${section}`)}</Typography>
    ) : (
      <EmptyView
        icon={LOCATION_ICONS.fridge}
        accent="pump"
        title={t('empty.title')}
        message={t('empty.message')}
        action={addAction}
      />
    );
  return (
    <FlashList
      data={rows}
      keyExtractor={({ container }) => container.id}
      renderItem={({ item, index }) => (
        <ListPanelItem index={index} count={rows.length}>
          <ContainerRow
            state={item}
            rowIndex={index}
            isFirstToUse={item === firstToUse}
            hasLocation={section === 'unfrozen' && !isAllInFridge}
          />
        </ListPanelItem>
      )}
      ListHeaderComponent={listHeader}
      ListEmptyComponent={summary && <Panel>{emptyContent}</Panel>}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACE.medium } });
