export { AdSlot } from './components/AdSlot';
export { PurchasesGroup } from './components/PurchasesGroup';
export { useUpgradeAction } from './hooks/useUpgradeAction';
export { usePurchaseDelivery } from './hooks/usePurchaseDelivery';
export { PremiumScreen } from './screens/PremiumScreen';
