import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { t } from '../i18n/t';
import { corner, photoShape, space } from '../theme/tokens';
import { PhotoPager } from './PhotoPager';
import { PhotoViewer } from './PhotoViewer';
import { Picture, type Shot } from './Picture';
import { Tappable } from './Tappable';

interface GalleryProps {
  photos: readonly Shot[];
  aspectRatio?: number;
}

/** A paged photo carousel. A tap opens the full-screen viewer. */
export function Gallery({ photos, aspectRatio = photoShape }: GalleryProps) {
  const scrollRef = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [index, setIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number>();

  const scrollToIndex = (nextIndex: number) =>
    scrollRef.current?.scrollTo({ x: nextIndex * width, animated: false });
  const restoreScrollOffset = useEffectEvent(() => scrollToIndex(index));
  useEffect(() => {
    restoreScrollOffset();
  }, [width]);

  const handleScroll = (offset: number) => {
    if (width > 0) setIndex(Math.min(Math.max(Math.round(offset / width), 0), photos.length - 1));
  };
  const selectPhoto = (nextIndex: number) => {
    setIndex(nextIndex);
    scrollToIndex(nextIndex);
  };

  if (photos.length === 0) return <Picture shape={aspectRatio} style={styles.frame} />;
  return (
    <View
      style={[styles.frame, { aspectRatio }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={(event) => handleScroll(event.nativeEvent.contentOffset.x)}
      >
        {photos.map(({ source, label }, position) => (
          <Tappable
            key={position}
            aria-label={t('ui.photo.enlarge', { label })}
            onPress={() => setViewerIndex(position)}
            style={{ width }}
          >
            {/* Loads only the current and adjacent photos, to save bandwidth. */}
            <Picture shape={aspectRatio} source={Math.abs(position - index) <= 1 ? source : undefined} />
          </Tappable>
        ))}
      </ScrollView>
      <View style={styles.pager}>
        <PhotoPager index={index} total={photos.length} onTurn={selectPhoto} />
      </View>
      {viewerIndex !== undefined && (
        <PhotoViewer photos={photos} startAt={viewerIndex} onClose={() => setViewerIndex(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: corner.card },
  pager: { position: 'absolute', right: space.sm, bottom: space.sm },
});
