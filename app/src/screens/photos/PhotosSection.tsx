import type { Baby, PhotoCategory } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView, LoadingView } from '@components/ui';
import { useDatabaseStatus } from '@hooks/useRecords';
import { HealthFrame } from '@screens/health/HealthFrame';
import { AddPhotoButtons } from './components/AddPhotoButtons';
import { PhotoCategoryFilter } from './components/PhotoCategoryFilter';
import { PhotoGrid } from './components/PhotoGrid';
import { usePhotos } from './hooks/usePhotos';

function NoPhotos({ category, onShowAll }: { category?: PhotoCategory; onShowAll(): void }) {
  const { t } = useTranslation('photos');
  const isHistoryLoaded = useDatabaseStatus((status) => status.isHistoryLoaded);
  const content = category
    ? {
        title: t('emptyCategory.title', { category: t(`category.${category}`) }),
        action: { label: t('emptyCategory.action'), onPress: onShowAll },
      }
    : { title: t('empty.title'), message: t('empty.message') };
  return isHistoryLoaded ? (
    <EmptyView icon={Images} accent="health" {...content} />
  ) : (
    <LoadingView />
  );
}

export function PhotosSection({ baby }: { baby: Baby }) {
  const navigation = useNavigation();
  const [category, setCategory] = useState<PhotoCategory>();
  const photos = usePhotos(baby.id, category);
  const hasPhotos = photos.length > 0;
  const openViewer = useCallback(
    (eventId: string) => navigation.navigate('PhotoViewer', { babyId: baby.id, eventId, category }),
    [navigation, baby.id, category],
  );
  return (
    <HealthFrame
      baby={baby}
      section="photos"
      scrollable={!hasPhotos && !category}
      footer={<AddPhotoButtons babyId={baby.id} category={category} />}>
      {(hasPhotos || category) && <PhotoCategoryFilter value={category} onChange={setCategory} />}
      {hasPhotos ? (
        <PhotoGrid
          key={category}
          photos={photos}
          showsTime={category !== undefined}
          onPress={openViewer}
        />
      ) : (
        <NoPhotos category={category} onShowAll={() => setCategory(undefined)} />
      )}
    </HealthFrame>
  );
}
