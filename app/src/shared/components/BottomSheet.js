import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, useTheme } from '../theme';
import { EdgeFade } from './EdgeFade';
import { FadeIn } from './FadeIn';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useHasLargeText } from './useHasLargeText';

const DISMISS_DISTANCE = 80;

function useDragToClose(onClose) {
  const offset = useSharedValue(0);
  // A `PanResponder` would lose the distance whenever a render with a new `onClose` replaces it.
  const startYRef = useRef(0);
  const getDistance = (event) => Math.max(0, event.nativeEvent.pageY - startYRef.current);
  const panHandlers = {
    // `Modal` takes every touch that no child claims at its start, and then offers no move.
    onStartShouldSetResponder: () => true,
    onResponderGrant(event) {
      startYRef.current = event.nativeEvent.pageY;
      // Keeps Android's native views from taking over the touch.
      return true;
    },
    onResponderMove: (event) => offset.set(getDistance(event)),
    onResponderEnd(event) {
      if (getDistance(event) > DISMISS_DISTANCE) onClose();
      offset.set(withTiming(0));
    },
  };
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { panHandlers, dragStyle };
}

/**
 * A sheet with a `title`, scrolling children 12 points apart and an optional `footer`, which is
 * pinned unless the text is large. With `shouldScrollToEnd`, a change of the children's height
 * scrolls to their end.
 */
export function BottomSheet({
  isVisible,
  title,
  onClose,
  footer,
  shouldScrollToEnd = false,
  children,
}) {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  const { panHandlers, dragStyle } = useDragToClose(onClose);
  const hasLargeText = useHasLargeText();
  const scrollRef = useRef(null);

  return (
    <Overlay isVisible={isVisible} label={title} onClose={onClose} style={styles.overlay}>
      <FadeIn distance={80} style={styles.frame}>
        <Animated.View style={[styles.sheet, { paddingBottom }, dragStyle]}>
          <View {...panHandlers}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <Text variant="heading" role="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label={t('close')} onPress={onClose} />
            </View>
          </View>
          <ScrollView
            ref={scrollRef}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            onContentSizeChange={() => shouldScrollToEnd && scrollRef.current?.scrollToEnd()}
            tabIndex={0}
          >
            {children}
            {hasLargeText && footer}
          </ScrollView>
          {footer && !hasLargeText && (
            <View style={styles.footer}>
              <EdgeFade color="surface" height={spacing.md} />
              {footer}
            </View>
          )}
        </Animated.View>
      </FadeIn>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  overlay: { justifyContent: 'flex-end' },
  frame: { width: '100%', maxWidth: sizes.maxContentWidth, maxHeight: '88%' },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.feature,
    borderTopRightRadius: radii.feature,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    backgroundColor: colors.track,
    borderRadius: radii.round,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
}));
