import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../theme';
import { IconButton } from './IconButton';
import { ProgressBar } from './Progress';
import { Text } from './Text';

/** A screen's title, with an `overline` above, a `subtitle` below and a `trailing` element. */
export function Header({ overline, title, subtitle, trailing, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      <View style={styles.main}>
        {overline && <Text variant="overline">{overline}</Text>}
        <Text variant="title" role="heading">
          {title}
        </Text>
        {subtitle && <Text style={styles.subtitle}>{subtitle}</Text>}
      </View>
      {trailing}
    </View>
  );
}

/** The bar of a stacked screen: a back or close button, then `title` or children, then `trailing`. */
export function NavigationBar({ onBack, onClose, title, trailing, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.bar]}>
      {onBack && (
        <IconButton icon="chevron-back" label={t('back')} onPress={onBack} style={styles.leading} />
      )}
      {onClose && (
        <IconButton icon="close" label={t('close')} onPress={onClose} style={styles.leading} />
      )}
      <View style={styles.main}>
        {title && (
          <Text variant="subheading" color="heading" role="heading">
            {title}
          </Text>
        )}
        {children}
      </View>
      {trailing}
    </View>
  );
}

/** A `NavigationBar` that shows step `number` of `total`. `label` is the bar's accessible name. */
export function StepBar({ label, number, total, ...navigationProps }) {
  return (
    <NavigationBar
      trailing={<Text variant="small" color="caption">{`${number} / ${total}`}</Text>}
      {...navigationProps}
    >
      <ProgressBar label={label} value={number} max={total} />
    </NavigationBar>
  );
}

/** A group of cards under an overline `title`. */
export function Section({ title, trailing, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.section, style]}>
      <View style={styles.row}>
        <Text variant="overline" role="heading" style={styles.main}>
          {title}
        </Text>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { minHeight: sizes.touchTarget, gap: spacing.sm },
  leading: { marginLeft: -spacing.sm },
  main: { flex: 1 },
  subtitle: { marginTop: spacing.xs },
  section: { gap: spacing.sm },
}));
