import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useProfile } from '../../../hooks/useProfile';
import ScreenStack from '../../../navigation/ScreenStack';
import CredentialsScreen from './CredentialsScreen';
import DisplayNameScreen from './DisplayNameScreen';
import ForgotPasswordScreen from './ForgotPasswordScreen';
import ResetPasswordScreen from './ResetPasswordScreen';
import SignUpScreen from './SignUpScreen';
import { ChallengeContext } from './useChallenge';
import VerifyCodeScreen from './VerifyCodeScreen';

const SCREENS = {
  Credentials: CredentialsScreen,
  SignUp: SignUpScreen,
  VerifyCode: VerifyCodeScreen,
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: ResetPasswordScreen,
};

/** A nested stack that closes itself when the profile has a display name. */
export default function SignInFlow({ navigation }) {
  const profile = useProfile();
  const challengeState = useState(null);
  const isComplete = Boolean(profile?.display_name);

  // State keeps the name step mounted during the closing transition.
  const [isNameStep, setNameStep] = useState(false);
  if (profile && !isComplete && !isNameStep) {
    setNameStep(true);
  }

  useFocusEffect(
    useCallback(() => {
      if (isComplete) {
        navigation.goBack();
      }
    }, [isComplete, navigation]),
  );

  if (profile && isNameStep) {
    return <DisplayNameScreen profile={profile} />;
  }
  return (
    <ChallengeContext value={challengeState}>
      <ScreenStack screens={SCREENS} />
    </ChallengeContext>
  );
}
