import {configureStore} from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';

import {rootReducer} from './rootReducer';
import {rootSaga} from './rootSaga';

/** Returns {store, start}. `start()` runs the sagas and returns their task. */
export const createAppStore = ({platform, network}) => {
  const sagaMiddleware = createSagaMiddleware({
    context: {platform, network, dispatch: action => store.dispatch(action)},
  });
  const store = configureStore({
    reducer: rootReducer,
    // Both checks walk the whole history on every action, and commands carry their promise's callbacks.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        immutableCheck: false,
        serializableCheck: false,
      }).concat(sagaMiddleware),
  });
  return {store, start: () => sagaMiddleware.run(rootSaga)};
};
