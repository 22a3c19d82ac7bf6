import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { AccessibilityInfo } from 'react-native';
import type Onboarding from 'react-native-onboarding-swiper';

interface ControlledSwiper {
  swiperRef: RefObject<Onboarding | null>;
  onPageVisible: (visibleIndex: number) => void;
  onDragStart: () => void;
}

/** Scrolls the swiper to `pageIndex`, and calls `onSwipe` only for page changes by the user. */
export function useControlledSwiper(
  pageIndex: number,
  pageWidth: number,
  onSwipe: (index: number) => void,
): ControlledSwiper {
  const swiperRef = useRef<Onboarding>(null);
  const visibleIndexRef = useRef(0);
  // The swiper also reports each page that a programmatic scroll passes.
  const isScrollingRef = useRef(false);

  useEffect(() => {
    isScrollingRef.current = pageIndex !== visibleIndexRef.current;
    if (!isScrollingRef.current) return;
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) =>
      swiperRef.current?.goToPage(pageIndex, !isMotionReduced),
    );
  }, [pageIndex]);

  const alignPage = useEffectEvent(() => swiperRef.current?.goToPage(pageIndex, false));
  useEffect(() => alignPage(), [pageWidth]);

  return {
    swiperRef,
    onPageVisible: (visibleIndex) => {
      visibleIndexRef.current = visibleIndex;
      if (!isScrollingRef.current) onSwipe(visibleIndex);
      else if (visibleIndex === pageIndex) isScrollingRef.current = false;
    },
    onDragStart: () => {
      isScrollingRef.current = false;
    },
  };
}
