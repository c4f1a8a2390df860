import {createCommand} from '~/store/commands';

/** Payload: a graphConfig. Without `id` it is saved as a new one. Resolves to the stored record. */
export const saveGraphConfig = createCommand('graphs/saveConfig');

/** Payload: the graphConfig. */
export const deleteGraphConfig = createCommand('graphs/deleteConfig');

/** Payload: a graphAnnotation without `id`. */
export const addGraphAnnotation = createCommand('graphs/addAnnotation');

/** Payload: the graphAnnotation. */
export const deleteGraphAnnotation = createCommand('graphs/deleteAnnotation');
