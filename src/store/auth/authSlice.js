import {createAction, createSlice} from '@reduxjs/toolkit';

import {createCommand} from '~/store/commands';

/** Payload: the email address. */
export const requestSignInCode = createCommand('auth/requestSignInCode');

/** Payload: {email, code}. */
export const verifySignInCode = createCommand('auth/verifySignInCode');

export const deleteAccountOnServer = createCommand(
  'auth/deleteAccountOnServer',
);

export const credentialsStored = createAction('auth/credentialsStored');

/** Payload: {isAccountDeleted}. */
export const tokenRejected = createAction('auth/tokenRejected');

export const signOutRequested = createAction('auth/signOutRequested');
export const startupRetried = createAction('auth/startupRetried');

/** Deletes the account on the server, then signs out and erases it from this device. */
export const deleteAccount = () => async dispatch => {
  await dispatch(deleteAccountOnServer());
  dispatch(accountDeleted());
};

export const authSlice = createSlice({
  name: 'auth',
  initialState: {
    /** One of starting, startup_failed, update_required, signed_out, signed_in. */
    status: 'starting',
    account: null,
    deviceId: null,
    /** The address whose token the server rejected, for the Sign in screen. */
    expiredEmail: null,
    wasAccountDeleted: false,
    /** The number of screens that a rejected token must not interrupt. */
    signOutDeferralCount: 0,
  },
  reducers: {
    startupFailed: (state, {payload}) => {
      state.status = payload.isUpdateRequired
        ? 'update_required'
        : 'startup_failed';
    },
    accountOpened: (state, {payload}) => {
      state.status = 'signed_in';
      state.account = payload.account;
      state.deviceId = payload.deviceId;
    },
    /** Takes the account's screens away while its data is erased. */
    accountDeleted: state => {
      state.status = 'starting';
    },
    /** Also resets every other slice. */
    accountClosed: (state, {payload}) => {
      state.status = 'signed_out';
      state.expiredEmail = payload.expiredEmail;
      state.wasAccountDeleted = payload.wasAccountDeleted;
    },
    signOutDeferred: state => {
      state.signOutDeferralCount += 1;
    },
    signOutDeferralEnded: state => {
      state.signOutDeferralCount = Math.max(0, state.signOutDeferralCount - 1);
    },
  },
  extraReducers: builder =>
    builder.addCase(startupRetried, state => {
      state.status = 'starting';
    }),
  selectors: {
    selectAuthStatus: state => state.status,
    selectAccount: state => state.account,
    selectDeviceId: state => state.deviceId,
    selectExpiredEmail: state => state.expiredEmail,
    selectWasAccountDeleted: state => state.wasAccountDeleted,
    selectIsSignOutDeferred: state => state.signOutDeferralCount > 0,
  },
});

export const {
  startupFailed,
  accountOpened,
  accountDeleted,
  accountClosed,
  signOutDeferred,
  signOutDeferralEnded,
} = authSlice.actions;

export const {
  selectAuthStatus,
  selectAccount,
  selectDeviceId,
  selectExpiredEmail,
  selectWasAccountDeleted,
  selectIsSignOutDeferred,
} = authSlice.selectors;
