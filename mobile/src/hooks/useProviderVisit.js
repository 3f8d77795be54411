import { PHONE_RETURN_URL } from '@domain/connections';
import { useNavigation, useRoute } from '@react-navigation/native';
import { AuthRequest } from 'expo-auth-session';
import { useEffect, useEffectEvent, useState } from 'react';
import { DEVICE, openProvider, takeVisit } from '../services/providerBrowser';

/**
 * A round trip to an outside provider's sign-in page. `visit(start)` leaves: `start({device, codeChallenge})` asks our
 * server where to go. The provider's answer comes back as this screen's parameters, and is handed to `finish`.
 */
export function useProviderVisit(finish) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const [progress, setProgress] = useState({});

  const receive = useEffectEvent(async (answer) => {
    const { state, codeVerifier } = takeVisit() ?? {};
    navigation.replaceParams({});
    // An answer that this device did not ask for could sign the user in as someone else.
    if (answer.state !== state) return setProgress({ error: 'That sign-in was not started here. Try again.' });
    if (!answer.code) return setProgress({ error: 'The sign-in was cancelled or refused.' });
    setProgress({ finishing: true });
    try {
      await finish({ ...answer, codeVerifier });
      setProgress({});
    } catch (error) {
      setProgress({ error: error.message });
    }
  });
  useEffect(() => {
    if (params?.state) receive(params);
  }, [params]);

  async function visit(start) {
    setProgress({});
    const request = new AuthRequest({ redirectUri: PHONE_RETURN_URL });
    const { codeChallenge } = await request.getAuthRequestConfigAsync();
    const { authorizationUrl, state } = await start({ device: DEVICE, codeChallenge });
    request.state = state;
    const answer = await openProvider(request, authorizationUrl);
    if (answer) navigation.replaceParams(answer);
  }

  return { visit, ...progress };
}
