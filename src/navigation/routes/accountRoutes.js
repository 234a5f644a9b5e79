import { PaywallScreen } from '../../screens/PaywallScreen.js';
import { SignInScreen } from '../../screens/SignInScreen.js';

export const accountRoutes = { screens: {}, modals: { SignIn: SignInScreen, Paywall: PaywallScreen } };
