import fc from 'fast-check';
import countBy from 'lodash/countBy';
import range from 'lodash/range';
import times from 'lodash/times';

import {createCard, createSkill, createTrial} from '~testing/factories';

import {getLibrarySkills} from './library';
import {chooseTargetIndex, createStimulus} from './stimulus';

const PROPERTY_OPTIONS = {seed: 20270110, numRuns: 100};

const createPictureCard = (name, fields) =>
  createCard({
    sdText: `Touch the ${name}.`,
    targetResponse: name,
    imageKey: `${name}1`,
    extraImageKeys: [`${name}2`, `${name}3`],
    ...fields,
  });

const COW = createPictureCard('cow');
const PIG = createPictureCard('pig');
const HEN = createPictureCard('hen');

const createCowStimulus = (presentation, options) =>
  createStimulus({
    card: COW,
    skill: createSkill({presentation, choiceCount: 3}),
    skillCards: [COW, PIG, HEN],
    trials: [],
    seed: 'session',
    ...options,
  });

const getLabels = stimulus => stimulus.options.map(face => face.label).sort();

const createCowTrials = count =>
  times(count, () => createTrial({cardId: COW.id}));

describe('a choice card', () => {
  it('stands among other cards of its skill', () => {
    expect(getLabels(createCowStimulus('choice'))).toEqual([
      'cow',
      'hen',
      'pig',
    ]);
  });

  it('is the option at the target index', () => {
    const {options, targetIndex} = createCowStimulus('choice');
    expect(options[targetIndex].label).toBe('cow');
  });

  it.each([
    ['the same answer', {targetResponse: ' COW'}],
    ['the same instruction', {sdText: 'touch the cow.'}],
    ['one of its pictures', {extraImageKeys: ['cow2']}],
    ['nothing to show', {imageKey: null, extraImageKeys: []}],
  ])('has no distractor with %s', (_name, fields) => {
    const skillCards = [COW, PIG, createPictureCard('calf', fields)];
    expect(getLabels(createCowStimulus('choice', {skillCards}))).toEqual([
      'cow',
      'pig',
    ]);
  });

  it('falls back to a picture without distractors', () => {
    expect(createCowStimulus('choice', {skillCards: [COW]})).toMatchObject({
      presentation: 'picture',
      sample: {label: 'cow'},
      targetIndex: null,
    });
  });
});

it('gives a match card different pictures as sample and target', () => {
  const {sample, options, targetIndex} = createCowStimulus('match');
  expect(options[targetIndex].imageKey).not.toBe(sample.imageKey);
});

it('shows no picture on an instruction card', () => {
  expect(createCowStimulus('instruction')).toMatchObject({
    sample: null,
    options: [],
  });
});

it('rotates the pictures of a card', () => {
  const imageKeys = range(3).map(
    count =>
      createCowStimulus('picture', {trials: createCowTrials(count)}).sample
        .imageKey,
  );
  expect(imageKeys.sort()).toEqual(['cow1', 'cow2', 'cow3']);
});

it('repeats the missed picture in a correction trial', () => {
  expect(
    createCowStimulus('picture', {
      trials: createCowTrials(1),
      isCorrection: true,
    }).sample,
  ).toEqual(createCowStimulus('picture').sample);
});

it('fills the row of every choice and match card in the library', () => {
  const shortRows = getLibrarySkills()
    .filter(({presentation}) => ['choice', 'match'].includes(presentation))
    .flatMap(({name, presentation, cards}) => {
      const skillCards = cards.map(content => createCard(content));
      const skill = createSkill({presentation, choiceCount: 3});
      return skillCards
        .filter(
          card =>
            createStimulus({
              card,
              skill,
              skillCards,
              trials: [],
              seed: 'session',
            }).options.length < 3,
        )
        .map(card => `${name}: ${card.targetResponse}`);
    });
  expect(shortRows).toEqual([]);
});

describe('target positions', () => {
  const chooseTargets = (seed, optionCounts) =>
    optionCounts
      .reduce(
        (trials, choiceCount, index) => [
          ...trials,
          {
            choiceCount,
            targetIndex: chooseTargetIndex(choiceCount, trials, [seed, index]),
          },
        ],
        [],
      )
      .map(trial => trial.targetIndex);
  const optionCount = fc.integer({min: 2, max: 4});

  it('differ in use by one at most after any number of trials', () => {
    fc.assert(
      fc.property(
        fc.uuid(),
        optionCount,
        fc.integer({min: 1, max: 60}),
        (seed, count, trialCount) => {
          const useCounts = countBy(
            chooseTargets(seed, Array(trialCount).fill(count)),
          );
          const counts = range(count).map(index => useCounts[index] ?? 0);
          expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(
            1,
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('are never the same three times running, even among rows of mixed length', () => {
    fc.assert(
      fc.property(
        fc.uuid(),
        fc.array(optionCount, {minLength: 40}),
        (seed, counts) => {
          expect(chooseTargets(seed, counts).join('')).not.toMatch(/(.)\1\1/);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
