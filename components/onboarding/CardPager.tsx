import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Onboarding, { type PageData } from 'react-native-onboarding-swiper';

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/design';
import { useFontScale } from '@/hooks/useFontScale';
import { useTheme } from '@/hooks/useTheme';

import { CardHeading, CardMessage } from './CardText';
import { Illustration } from './Illustration';
import { useControlledSwiper } from './useControlledSwiper';
import type { OnboardingFlow } from './useOnboardingFlow';

/** The height that the longest card's text needs at the normal text size. */
const TEXT_HEIGHT = 300;
const MIN_ILLUSTRATION_HEIGHT = 132;
const MAX_COMPACT_WIDTH = 340;

type CardPage = PageData & { title: ReactElement };

interface CardPagerProps {
  flow: OnboardingFlow;
  width: number;
  height: number;
}

/** The swipeable cards. It follows `flow.cardIndex`, and reports each swipe to `flow`. */
export function CardPager({ flow, width, height }: CardPagerProps): ReactElement {
  const { colors } = useTheme();
  const { swiperRef, onPageVisible, onDragStart } = useControlledSwiper(
    flow.cardIndex,
    width,
    flow.showCard,
  );
  const illustrationHeight = clamp(
    height - TEXT_HEIGHT * useFontScale(),
    MIN_ILLUSTRATION_HEIGHT,
    Math.max(height * 0.6, MIN_ILLUSTRATION_HEIGHT),
  );

  const pages = flow.cards.map((card, index): CardPage => {
    const status = flow.getCardStatus(index);
    return {
      backgroundColor: colors.background,
      image: <Illustration card={card} width={width} height={illustrationHeight} />,
      title: <CardHeading card={card} status={status} isCompact={width <= MAX_COMPACT_WIDTH} />,
      subtitle: <CardMessage card={card} status={status} />,
    };
  });

  // The library's own page has the size of the window and cannot scroll, which clips large text.
  function renderPage({ index }: { index: number }): ReactElement {
    const page = pages[index];
    return (
      <View aria-hidden={index !== flow.cardIndex} style={{ width, height }}>
        <ScrollView>
          {page?.image}
          <View style={styles.text}>
            {page?.title}
            {page?.subtitle}
          </View>
        </ScrollView>
      </View>
    );
  }

  return (
    <Onboarding
      ref={swiperRef}
      pages={pages}
      pageIndexCallback={onPageVisible}
      showPagination={false}
      controlStatusBar={false}
      transitionAnimationDuration={0}
      flatlistProps={{
        testID: 'onboarding-pager',
        onScrollBeginDrag: onDragStart,
        renderItem: renderPage,
        getItemLayout: (_pages, index) => ({ index, length: width, offset: width * index }),
        initialNumToRender: pages.length,
      }}
    />
  );
}

const styles = StyleSheet.create({
  text: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.sm,
  },
});
