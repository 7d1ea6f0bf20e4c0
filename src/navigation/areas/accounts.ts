import { AboutScreen } from '../../screens/accounts/AboutScreen';
import { DeleteAccountScreen } from '../../screens/accounts/DeleteAccountScreen';
import { ForgotPasswordScreen } from '../../screens/accounts/ForgotPasswordScreen';
import { PhoneCodeScreen } from '../../screens/accounts/PhoneCodeScreen';
import { PhoneSignInScreen } from '../../screens/accounts/PhoneSignInScreen';
import { PrivacyScreen } from '../../screens/accounts/PrivacyScreen';
import { ProfileEmailScreen } from '../../screens/accounts/ProfileEmailScreen';
import { ProfileNameScreen } from '../../screens/accounts/ProfileNameScreen';
import { ProfilePasswordScreen } from '../../screens/accounts/ProfilePasswordScreen';
import { ProfilePhoneScreen } from '../../screens/accounts/ProfilePhoneScreen';
import { ProfileScreen } from '../../screens/accounts/ProfileScreen';
import { ResetPasswordScreen } from '../../screens/accounts/ResetPasswordScreen';
import { SignInScreen } from '../../screens/accounts/SignInScreen';
import { SignUpScreen } from '../../screens/accounts/SignUpScreen';
import { TermsScreen } from '../../screens/accounts/TermsScreen';
import type { Area } from '../area';

export const accounts: Area = {
  screens: {
    SignIn: { component: SignInScreen, access: 'signIn', path: 'sign-in' },
    SignUp: { component: SignUpScreen, access: 'signIn', path: 'sign-up' },
    PhoneSignIn: { component: PhoneSignInScreen, access: 'signIn', path: 'sign-in/phone' },
    PhoneCode: { component: PhoneCodeScreen, access: 'signIn' },
    ForgotPassword: { component: ForgotPasswordScreen, access: 'signIn' },
    ResetPassword: { component: ResetPasswordScreen, access: 'signIn' },

    Profile: { component: ProfileScreen, access: 'private', path: 'profile' },
    ProfileName: { component: ProfileNameScreen, access: 'private', path: 'profile/name' },
    ProfileEmail: { component: ProfileEmailScreen, access: 'private', path: 'profile/email' },
    ProfilePhone: { component: ProfilePhoneScreen, access: 'private', path: 'profile/phone' },
    ProfilePassword: { component: ProfilePasswordScreen, access: 'private', path: 'profile/password' },
    DeleteAccount: { component: DeleteAccountScreen, access: 'private', path: 'profile/delete' },

    About: { component: AboutScreen, access: 'public', path: 'about' },
    Privacy: { component: PrivacyScreen, access: 'public', path: 'about/privacy' },
    Terms: { component: TermsScreen, access: 'public', path: 'about/terms' },
  },
};
