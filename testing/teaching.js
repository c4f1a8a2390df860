import {selectDeviceId} from '~/store/auth/authSlice';
import {
  endSession,
  recordTrial,
  startSession,
} from '~/store/session/sessionActions';

import {createCard, createChild, createSkill} from './factories';

export const CHILD = createChild();
export const SKILL = createSkill({childId: CHILD.id});
export const CARD = createCard({childId: CHILD.id, skillId: SKILL.id});

/** One child with one card, as `startDevice` takes its `records`. */
export const PROGRAM = {child: [CHILD], skill: [SKILL], card: [CARD]};

export const startCardSession = device =>
  device.dispatch(
    startSession({
      childId: CHILD.id,
      deviceId: device.select(selectDeviceId),
      type: 'teaching',
      cardIds: [CARD.id],
      cardOrder: 'sequential',
      isErrorCorrectionEnabled: false,
    }),
  );

/** Records an independent trial, and resolves to the receipt that `undoTrial` takes. */
export const recordCardTrial = (device, result = 'correct') =>
  device.dispatch(
    recordTrial({
      cardId: CARD.id,
      result,
      prompt: 'independent',
      isCorrection: false,
      selectedIndex: null,
      targetIndex: null,
      choiceCount: null,
    }),
  );

/** Runs a session of three correct trials, which counts toward mastery. */
export const runCountedSession = async device => {
  await startCardSession(device);
  await recordCardTrial(device);
  await recordCardTrial(device);
  await recordCardTrial(device);
  await device.dispatch(endSession());
};
