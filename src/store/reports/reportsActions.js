import {createCommand} from '~/store/commands';

/** Payload: {childId, date, id?}. Queues that day's email. The `id` of a failed report retries it. */
export const sendReport = createCommand('reports/send');

/** Payload: {trial, result, prompt}. */
export const editTrial = createCommand('reports/editTrial');

/** Payload: {event, antecedent, behavior, consequence, durationSec, intensity}. */
export const editAbcEvent = createCommand('reports/editAbcEvent');

/** Payload: a trial, reinforcer or ABC event from `listDayEvents`. */
export const deleteEvent = createCommand('reports/deleteEvent');
