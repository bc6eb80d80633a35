import { secureStorage } from "../device/secureStorage";
import {
  selectServerUrl,
  selectUser,
  serverChosen,
  sessionExpired,
  signedIn,
  signedOut,
} from "../store/account";
import {
  devicePersistor,
  deviceStore,
  deviceStoreReady,
  onAccountSavedElsewhere,
} from "../store/deviceStore";
import { openAccount } from "./account";
import { createRequest } from "./http";
import { endSessionWhenOnline, resumeEndingSessions } from "./pendingSignOuts";
import { refreshTokenKey } from "./session";

let opened = null;
let firstAccessToken = null;

const expire = async (user) => {
  deviceStore.dispatch(sessionExpired());
  await secureStorage.remove(refreshTokenKey(user.id));
};

const followSignIn = () => {
  const state = deviceStore.getState();
  const user = selectUser(state);
  if (user === (opened?.user ?? null)) return;
  opened?.account.then(({ close }) => close());
  const serverUrl = selectServerUrl(state);
  const onEnded = () => expire(user);
  opened = user && { user, account: openAccount({ serverUrl, user, firstAccessToken, onEnded }) };
  firstAccessToken = null;
};

/** One browser has one sign-in, whichever tab it was made or ended in. */
const followOtherTab = async ({ user, chosenServerUrl, lastEmail }) => {
  if (user?.id === opened?.user.id) return;
  // Only a sign-out forgets the address. This tab may have saved something since the other's wipe.
  if (!lastEmail) await (await opened?.account)?.wipe();
  if (!user) return deviceStore.dispatch(lastEmail ? sessionExpired() : signedOut());
  deviceStore.dispatch(serverChosen(chosenServerUrl));
  deviceStore.dispatch(signedIn(user));
};

const started = deviceStoreReady.then(() => {
  deviceStore.subscribe(followSignIn);
  followSignIn();
  onAccountSavedElsewhere(followOtherTab);
  resumeEndingSessions();
});

/** The signed-in account, or null. It lives outside React, so background work can use it too. */
export const currentAccount = async () => {
  await started;
  return opened?.account ?? null;
};

export const signIn = async ({ serverUrl, email, password }) => {
  const answer = await createRequest(serverUrl)({
    method: "post",
    url: "/auth/sign-in",
    data: { email, password },
  });
  await secureStorage.set(refreshTokenKey(answer.user.id), answer.refreshToken);
  deviceStore.dispatch(serverChosen(serverUrl));
  firstAccessToken = answer.accessToken;
  deviceStore.dispatch(signedIn(answer.user));
  await devicePersistor.flush();
};

/** Works offline too: the server is told as soon as it can be reached. */
export const signOut = async ({ user, serverUrl, wipe }) => {
  const refreshToken = await secureStorage.get(refreshTokenKey(user.id));
  await wipe();
  if (refreshToken) await endSessionWhenOnline({ serverUrl, refreshToken });
  await secureStorage.remove(refreshTokenKey(user.id));
  deviceStore.dispatch(signedOut());
  await devicePersistor.flush();
};
