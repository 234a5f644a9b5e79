import { DeleteAccountScreen } from '../../screens/DeleteAccountScreen.js';
import { PaywallScreen } from '../../screens/PaywallScreen.js';
import { ProfileScreen } from '../../screens/ProfileScreen.js';
import { SignInScreen } from '../../screens/SignInScreen.js';

export const accountRoutes = {
  screens: { Profile: ProfileScreen },
  modals: { SignIn: SignInScreen, Paywall: PaywallScreen, DeleteAccount: DeleteAccountScreen },
};
