import AboutScreen from './AboutScreen';
import SignInFlow from './auth/SignInFlow';
import EditProfileScreen from './EditProfileScreen';
import PrivacyScreen from './PrivacyScreen';

export const accountScreens = {
  SignIn: SignInFlow,
  EditProfile: EditProfileScreen,
  About: AboutScreen,
  Privacy: PrivacyScreen,
};
