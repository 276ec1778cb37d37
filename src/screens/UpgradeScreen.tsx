import { PremiumOffer } from '../components/account/PremiumOffer';
import type { ScreenProps } from '../navigation/routes';

export const UpgradeScreen = ({ navigation, route }: ScreenProps<'Upgrade'>) => (
  <PremiumOffer reason={route.params?.reason} onPremium={() => navigation.isFocused() && navigation.goBack()} />
);
