import { NavigationBar, Screen } from '../../../shared/components';
import { navigateBack } from '../../../shared/navigation';
import { LanguageToggle } from './LanguageToggle';

/** A `Screen` with a back button and the language toggle. */
export function AuthScreen(screenProps) {
  const header = <NavigationBar onBack={navigateBack} trailing={<LanguageToggle />} />;
  return <Screen hasGradient header={header} {...screenProps} />;
}
