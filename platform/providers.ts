import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';
import type { AskProvider } from '@/services/ports/online';

/** The provider puts the hash in its token and the server is sent the nonce, so a leaked token alone is no use. */
async function newNonce(): Promise<{ nonce: string; hash: string }> {
  const nonce = randomUUID();
  return { nonce, hash: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce) };
}

export const askApple: AskProvider = async () => {
  const { nonce, hash } = await newNonce();
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      nonce: hash,
    });
    return { idToken: identityToken ?? '', nonce, authorizationCode: authorizationCode ?? undefined };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return undefined;
    throw error;
  }
};

export function askGoogle(webClientId: string, iosClientId: string | undefined): AskProvider {
  return async () => {
    const { nonce, hash } = await newNonce();
    GoogleOneTapSignIn.configure({ webClientId, iosClientId, nonce: hash });
    await GoogleOneTapSignIn.checkPlayServices();
    const { type, data } = await GoogleOneTapSignIn.presentExplicitSignIn();
    if (type === 'cancelled') return undefined;
    if (!data) throw new Error(`Google sign-in ended as ${type}`);
    // The token is all that is needed. Left alone, the library keeps it on the device.
    await GoogleOneTapSignIn.signOut().catch(() => undefined);
    return { idToken: data.idToken, nonce };
  };
}
