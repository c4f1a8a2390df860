import {ROUTES} from './routes';

/** Makes Session the only route: there is nothing to swipe back to, and no other screen re-renders on a trial. */
export const openSession = (navigation, {childId, sessionId, localDates}) =>
  navigation.reset({
    routes: [{name: ROUTES.session, params: {childId, sessionId, localDates}}],
  });

export const leaveSession = (navigation, childId) =>
  navigation.reset({
    index: 1,
    routes: [
      {name: ROUTES.children},
      {name: ROUTES.childHome, params: {childId}},
    ],
  });
