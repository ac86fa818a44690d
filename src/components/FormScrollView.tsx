import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '@/theme/metrics';

const TARGET_MARGIN = SPACING.lg;

type SetScrollTarget = (target: RefObject<View | null> | null) => void;

const ScrollTargetContext = createContext<SetScrollTarget | null>(null);

/** Returns a function that names the view to keep visible, or releases it when given null. */
export function useScrollTarget(): SetScrollTarget {
  const setScrollTarget = useContext(ScrollTargetContext);
  if (setScrollTarget === null) throw new Error('useScrollTarget needs a FormScrollView above it');
  return setScrollTarget;
}

interface FormScrollViewProps {
  /** Gives the content exactly the height of the viewport, so that nothing scrolls. */
  isFixed?: boolean;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Keeps the focused field visible, also when the keyboard shrinks the viewport. */
export function FormScrollView({
  isFixed = false,
  style,
  contentStyle,
  children,
}: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const targetRef = useRef<RefObject<View | null>>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  const setParentTarget = useContext(ScrollTargetContext);

  const scrollToTarget = useCallback(() => {
    const target = targetRef.current?.current;
    if (!target || !contentRef.current) return;
    target.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = top + height + TARGET_MARGIN - viewport.height;
      const offset = Math.min(Math.max(viewport.offset, minOffset), top);
      scrollViewRef.current?.scrollTo({ y: offset, animated: false });
    });
  }, []);

  const setScrollTarget = useCallback<SetScrollTarget>(
    (target) => {
      targetRef.current = target;
      scrollToTarget();
      setParentTarget?.(target);
    },
    [scrollToTarget, setParentTarget],
  );

  useEffect(() => {
    if (isFixed) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [isFixed]);

  const sizeStyle = isFixed ? styles.fixed : styles.growing;
  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        scrollToTarget();
      }}
      onContentSizeChange={scrollToTarget}
      style={style}
      contentContainerStyle={sizeStyle}
    >
      <View ref={contentRef} style={[sizeStyle, contentStyle]}>
        <ScrollTargetContext value={setScrollTarget}>{children}</ScrollTargetContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fixed: { flex: 1 },
  growing: { flexGrow: 1 },
});
