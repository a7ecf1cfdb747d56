import { NavigationBar, Screen, useIsShortScreen } from '../../../shared/components';
import { navigateBack } from '../../../shared/navigation';
import { createStyles } from '../../../shared/theme';
import { LanguageToggle } from './LanguageToggle';

/** A `Screen` with a back button and the language toggle. */
export function AuthScreen({ onBack = navigateBack, ...screenProps }) {
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const header = <NavigationBar onBack={onBack} trailing={<LanguageToggle />} />;
  return (
    <Screen
      hasGradient
      header={header}
      contentStyle={!isShortScreen && styles.content}
      {...screenProps}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({ content: { paddingTop: spacing.xl } }));
