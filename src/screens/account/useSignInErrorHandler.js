import { useNavigation } from '@react-navigation/native';
import { useToast } from '../../hooks/useToast.js';

const RESTART_CODES = ['signInExpired', 'accountClosed', 'unauthenticated'];

/** Returns a handler that shows an error of a step after the code, and moves to where it is resolved. */
export function useSignInErrorHandler() {
  const navigation = useNavigation();
  const { showError } = useToast();
  return (error) => {
    showError(error);
    if (RESTART_CODES.includes(error.code)) navigation.popToTop();
    // The account was created by an earlier try whose answer was lost.
    if (error.code === 'alreadyRegistered') navigation.replace('EnterPin');
  };
}
