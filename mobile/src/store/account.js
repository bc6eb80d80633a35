import { createSlice } from "@reduxjs/toolkit";
import { DEFAULT_SERVER_URL } from "../device/defaultServer";

/** Who is signed in on this device, and where. Tokens are never kept here. */
export const accountSlice = createSlice({
  name: "account",
  initialState: { chosenServerUrl: null, user: null, lastEmail: "" },
  reducers: {
    // The default is not stored, so that it can change with the build.
    serverChosen: (state, { payload: url }) => ({
      ...state,
      user: null,
      chosenServerUrl: url === DEFAULT_SERVER_URL ? null : url,
    }),
    signedIn: (state, { payload: user }) => ({ ...state, user, lastEmail: user.email }),
    sessionExpired: (state) => ({ ...state, user: null }),
    signedOut: (state) => ({ ...state, user: null, lastEmail: "" }),
  },
  selectors: {
    selectServerUrl: (state) => state.chosenServerUrl ?? DEFAULT_SERVER_URL,
    selectUser: (state) => state.user,
    selectLastEmail: (state) => state.lastEmail,
  },
});

export const { serverChosen, signedIn, sessionExpired, signedOut } = accountSlice.actions;
export const { selectServerUrl, selectUser, selectLastEmail } = accountSlice.selectors;
