import {call, cancelled, takeEvery} from 'redux-saga/effects';

/** Creates an action whose `dispatch` returns a promise of the result of the saga that handles it. */
export const createCommand = type => {
  const command = payload => dispatch =>
    new Promise((resolve, reject) => {
      dispatch({type, payload, meta: {resolve, reject}});
    });
  return Object.assign(command, {type});
};

/** Handles each `command` with `worker(payload)`. A failure rejects the command and leaves the saga running. */
export const takeCommand = (command, worker) =>
  takeEvery(command.type, function* settleCommand({payload, meta}) {
    try {
      meta.resolve(yield call(worker, payload));
    } catch (error) {
      meta.reject(error);
    } finally {
      if (yield cancelled()) {
        meta.reject(new Error(`Command ${command.type} was cancelled.`));
      }
    }
  });
