import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStorage } from '@/adapters/secureStorage/secureStorage';
import type { Session } from '@/stores/sessionStore';

const TOKEN_KEY = 'dulang.sessionToken';
const USER_KEY = 'dulang.sessionUser';

/** Returns the saved session, or null if there is none or it cannot be read. */
export async function loadSession(secureStorage: SecureStorage): Promise<Session | null> {
  try {
    const [token, userJson] = await Promise.all([
      secureStorage.getItem(TOKEN_KEY),
      AsyncStorage.getItem(USER_KEY),
    ]);
    // The iOS keychain outlives an uninstall, so a token without a user is not a session.
    return token && userJson ? { token, user: JSON.parse(userJson) } : null;
  } catch (error) {
    console.warn('Reading the saved session failed; starting as a guest', error);
    return null;
  }
}

/** Saves `session`, or deletes it if null. After a failure it lasts until the app is closed. */
export async function saveSession(
  secureStorage: SecureStorage,
  session: Session | null
): Promise<void> {
  try {
    if (session) {
      // Token first: if that fails, an older token must not be paired with this user.
      await secureStorage.setItem(TOKEN_KEY, session.token);
      await AsyncStorage.setItem(USER_KEY, JSON.stringify(session.user));
    } else {
      await AsyncStorage.removeItem(USER_KEY);
      await secureStorage.removeItem(TOKEN_KEY);
    }
  } catch (error) {
    console.warn('Saving the session failed', error);
  }
}
