import { memo } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, useTheme } from '../theme';
import { EdgeFade } from './EdgeFade';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Below this width, in points, the English labels need a wider bar and a smaller font.
const NARROW_SCREEN_WIDTH = 360;

function useTabBarOffset() {
  const { spacing } = useTheme();
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** Returns the bottom padding, in points, that keeps content clear of the tab bar. */
export function useTabBarClearance() {
  const { sizes, spacing } = useTheme();
  return useTabBarOffset() + sizes.tabBar + spacing.lg;
}

// The navigator renders the bar several times for each change of tab.
const Tab = memo(function Tab({ route, title, iconName, isSelected, isNarrowScreen, navigation }) {
  const styles = useStyles();
  const color = isSelected ? 'primaryText' : 'caption';

  function selectTab() {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <Touchable
      role="tab"
      aria-label={title}
      aria-selected={isSelected}
      onPress={selectTab}
      style={styles.tab}
    >
      <Icon name={isSelected ? iconName : `${iconName}-outline`} size={22} color={color} />
      <Text
        variant="caption"
        color={color}
        weight={isSelected ? 'semibold' : 'regular'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={[styles.label, isNarrowScreen && styles.narrowLabel]}
      >
        {title}
      </Text>
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
    </Touchable>
  );
});

/**
 * The `tabBar` of expo-router's `Tabs`. Each tab's options give its `title` and its `iconName`,
 * an Ionicons name that also has an `-outline` form.
 */
export function FloatingTabBar({ state, descriptors, navigation }) {
  const { sizes } = useTheme();
  const styles = useStyles();
  const bottom = useTabBarOffset();
  const isNarrowScreen = useWindowDimensions().width < NARROW_SCREEN_WIDTH;

  return (
    <View
      style={[
        styles.container,
        isNarrowScreen && styles.narrowContainer,
        { paddingBottom: bottom },
      ]}
    >
      <View style={[styles.backdrop, { height: bottom }]}>
        <EdgeFade color="background" height={sizes.tabBar} />
      </View>
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            route={route}
            title={descriptors[route.key].options.title}
            iconName={descriptors[route.key].options.iconName}
            isSelected={index === state.index}
            isNarrowScreen={isNarrowScreen}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  container: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  narrowContainer: { paddingHorizontal: spacing.sm },
  // Hides the content that scrolls between the bar and the bottom of the screen.
  backdrop: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    height: sizes.tabBar,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.tabBar,
    boxShadow: shadows.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, paddingTop: spacing.xs },
  label: { letterSpacing: -0.2 },
  narrowLabel: { fontSize: 11 },
  indicator: { width: 24, height: 3, borderRadius: radii.round },
  selectedIndicator: { backgroundColor: colors.primary },
}));
