import { NavigationBar, Screen } from '../../../shared/components';
import { navigateBack } from '../../../shared/navigation';

export function PremiumFrame(screenProps) {
  return <Screen hasGradient header={<NavigationBar onClose={navigateBack} />} {...screenProps} />;
}
