import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { RefreshControl, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, useTheme } from '../theme';
import { EdgeFade } from './EdgeFade';
import { useTabBarClearance } from './FloatingTabBar';
import { useHasLargeText } from './useHasLargeText';

/**
 * The frame of every screen: safe area, gutter, scrolling and keyboard avoidance.
 * Children are 16 points apart.
 *
 * @param {object} props
 * @param {import('react').ReactNode} [props.header] Pinned above the content.
 * @param {import('react').ReactNode} [props.footer] Pinned above the safe area and the keyboard.
 *   With large text it scrolls after the children.
 * @param {boolean} [props.hasTabBar] Keeps content and footer clear of the floating tab bar.
 * @param {boolean} [props.hasGradient] Tints the top of the background.
 * @param {boolean} [props.isScrollable] False when the child is itself a list.
 * @param {() => void} [props.onRefresh] Enables pull to refresh, with `isRefreshing`.
 */
export function Screen({
  header,
  footer,
  hasTabBar = false,
  hasGradient = false,
  isScrollable = true,
  isRefreshing = false,
  onRefresh,
  scrollRef,
  contentStyle,
  children,
}) {
  const { colors, spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarClearance = useTabBarClearance();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const isFooterScrolled = useHasLargeText() && isScrollable;
  const hasPinnedFooter = Boolean(footer) && !isFooterScrolled;

  const bottomPadding = hasTabBar ? tabBarClearance : Math.max(insets.bottom, spacing.lg);
  // The keyboard covers the bottom inset, so the footer's padding for it is taken back.
  const coveredPadding = bottomPadding - spacing.sm;
  const contentStyles = [
    styles.column,
    styles.content,
    { paddingTop: header ? spacing.xs : spacing.lg },
    { paddingBottom: hasPinnedFooter ? spacing.lg : bottomPadding },
    contentStyle,
  ];
  const refreshControl = onRefresh && (
    <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} tintColor={colors.caption} />
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {hasGradient && (
        <LinearGradient colors={[colors.pageTint, colors.background]} style={styles.gradient} />
      )}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={!isScrollable}
        keyboardVerticalOffset={-coveredPadding}
        style={styles.fill}
      >
        {header && (
          <View style={[styles.headerEdge, isScrolled && styles.scrolledHeaderEdge]}>
            <View style={[styles.column, styles.header]}>{header}</View>
          </View>
        )}
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={(hasPinnedFooter ? footerHeight - coveredPadding : 0) + spacing.xxl}
            ref={scrollRef}
            contentContainerStyle={contentStyles}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
            tabIndex={0}
          >
            {children}
            {footer && isFooterScrolled && <View style={styles.scrolledFooter}>{footer}</View>}
          </KeyboardAwareScrollView>
        ) : (
          <View style={[contentStyles, styles.fill]}>{children}</View>
        )}
        {hasPinnedFooter && (
          <KeyboardStickyView enabled={isScrollable} offset={{ opened: coveredPadding }}>
            <EdgeFade color="background" height={spacing.lg} />
            <View
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
              style={[styles.column, styles.footer, { paddingBottom: bottomPadding }]}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  gradient: { position: 'absolute', top: 0, right: 0, left: 0, height: '55%' },
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.gutter,
  },
  header: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  headerEdge: { borderBottomWidth: 1, borderColor: 'transparent' },
  scrolledHeaderEdge: { borderColor: colors.edge },
  content: { flexGrow: 1, gap: spacing.lg },
  scrolledFooter: { alignSelf: 'stretch', gap: spacing.xs, marginTop: 'auto' },
  footer: { gap: spacing.xs, paddingTop: spacing.sm, backgroundColor: colors.background },
}));
