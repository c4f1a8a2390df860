import {createCommand} from '~/store/commands';

/** Payload: {id, ...fields}. Creates the child or replaces the given fields. */
export const saveChild = createCommand('children/save');

/** Payload: the child's id. Erases the child and all of its records. */
export const deleteChild = createCommand('children/delete');
