import { NavigationBar, Screen } from '../../../shared/components';
import { navigateBack } from '../../../shared/navigation';
import { LanguageToggle } from './LanguageToggle';

/** A `Screen` with a back button and the language toggle. */
export function AuthScreen({ onBack = navigateBack, ...screenProps }) {
  const header = <NavigationBar onBack={onBack} trailing={<LanguageToggle />} />;
  return <Screen hasGradient header={header} {...screenProps} />;
}
