import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { t } from '../i18n/t';
import { corner, photoShape, space } from '../theme/tokens';
import { PhotoPager } from './PhotoPager';
import { PhotoViewer } from './PhotoViewer';
import { Picture, type Shot } from './Picture';
import { Tappable } from './Tappable';

/** Photos to swipe or step through. A tap opens one full screen. */
export function Gallery({ photos }: { photos: readonly Shot[] }) {
  const strip = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [index, setIndex] = useState(0);
  const [enlarged, setEnlarged] = useState<number>();

  const slideTo = (next: number) => strip.current?.scrollTo({ x: next * width, animated: false });
  const keepPlace = useEffectEvent(() => slideTo(index));
  useEffect(() => {
    keepPlace();
  }, [width]);

  const follow = (offset: number) => {
    if (width > 0) setIndex(Math.min(Math.max(Math.round(offset / width), 0), photos.length - 1));
  };
  const turn = (next: number) => {
    setIndex(next);
    slideTo(next);
  };

  if (photos.length === 0) return <Picture style={styles.frame} />;
  return (
    <View style={styles.frame} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        ref={strip}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={(event) => follow(event.nativeEvent.contentOffset.x)}
      >
        {photos.map(({ source, label }, position) => (
          <Tappable
            key={position}
            aria-label={t('ui.photo.enlarge', { label })}
            onPress={() => setEnlarged(position)}
            style={{ width }}
          >
            {/* Only neighbors load, to spare a weak signal. */}
            <Picture source={Math.abs(position - index) <= 1 ? source : undefined} />
          </Tappable>
        ))}
      </ScrollView>
      <View style={styles.pager}>
        <PhotoPager index={index} total={photos.length} onTurn={turn} />
      </View>
      {enlarged !== undefined && (
        <PhotoViewer photos={photos} startAt={enlarged} onClose={() => setEnlarged(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: photoShape, overflow: 'hidden', borderRadius: corner.card },
  pager: { position: 'absolute', right: space.sm, bottom: space.sm },
});
