import {createCommand} from '~/store/commands';

/** Payload: {list, text}. */
export const addQuickFillItem = createCommand('quickFill/add');

/** Payload: {item, text}. `item` is a stored item or a suggestion. */
export const renameQuickFillItem = createCommand('quickFill/rename');

/** Payload: a stored item or a suggestion. */
export const deleteQuickFillItem = createCommand('quickFill/delete');
