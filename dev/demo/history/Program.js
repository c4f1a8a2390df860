import groupBy from 'lodash/groupBy';
import union from 'lodash/union';

import {countTrials} from '~/services/dayAggregate';
import {getLibrarySkill, getLibrarySkills} from '~/services/library';
import {getMaintenanceState} from '~/services/maintenance';
import {evaluateMastery} from '~/services/mastery';
import {getNextSortOrder} from '~/services/sortOrder';
import {createEventTime} from '~/utils/dates';
import {deriveId} from '~/utils/ids';
import {createCard, createSkill} from '~testing/factories';

const SKILLS_PER_SESSION = 2;
const CARDS_PER_SKILL = 4;

/** One child's skills and cards as the history advances. A mastered skill is followed by the library's next. */
export class Program {
  /** {skill, card, learningDayCount, firstTrialDate, teaching, maintenance} per card; the last two hold session aggregates. */
  targets = [];
  skills = [];
  #child;
  #random;
  #activeSkillCount;
  #librarySkillIds;
  #sessionCount = 0;

  constructor({child, librarySkillIds, random}) {
    this.#child = child;
    this.#random = random;
    this.#activeSkillCount = librarySkillIds.length;
    this.#librarySkillIds = union(
      librarySkillIds,
      getLibrarySkills().map(skill => skill.id),
    );
    librarySkillIds.forEach(() => this.#addSkill());
  }

  /** Returns the next session's targets. The active skills take turns. */
  selectTeachingTargets() {
    const listActiveGroups = () =>
      Object.values(
        groupBy(
          this.targets.filter(({card}) => card.status !== 'mastered'),
          'skill.id',
        ),
      );
    while (listActiveGroups().length < this.#activeSkillCount) {
      this.#addSkill();
    }
    const groups = listActiveGroups();
    const firstIndex = this.#sessionCount * SKILLS_PER_SESSION;
    this.#sessionCount += 1;
    return Array.from({length: SKILLS_PER_SESSION}, (_, offset) =>
      groups[(firstIndex + offset) % groups.length].slice(0, CARDS_PER_SKILL),
    ).flat();
  }

  selectMaintenanceTargets(today) {
    const {criteria} = this.#child;
    return this.targets.filter(
      ({card, maintenance: checks}) =>
        card.status === 'mastered' &&
        getMaintenanceState({card, criteria, checks, today}).type === 'due',
    );
  }

  /** Adds a `session` and its `trials` to the cards' history, and returns the status changes that they earn. */
  recordSession(session, trials) {
    const trialsByCardId = groupBy(trials, 'cardId');
    return this.targets
      .filter(({card}) => trialsByCardId[card.id])
      .flatMap(target => {
        const cardTrials = trialsByCardId[target.card.id];
        target[session.type].push({
          sessionId: session.id,
          localDate: session.localDate,
          startedAt: session.startedAt,
          ...countTrials(cardTrials),
        });
        return this.#promoteCard(target, session, cardTrials[0]);
      });
  }

  #promoteCard({card, teaching}, session, firstTrial) {
    const {transitions} = evaluateMastery({
      status: card.status,
      criteria: this.#child.criteria,
      sessionAggregates: teaching,
    });
    return transitions.map(({toStatus, sessionId}) => {
      const at = toStatus === 'in_training' ? firstTrial.at : session.endedAt;
      const fromStatus = card.status;
      Object.assign(card, {status: toStatus, statusChangedAt: at});
      return {
        id: deriveId('statusChange', card.id, sessionId, toStatus),
        childId: card.childId,
        cardId: card.id,
        sessionId,
        fromStatus,
        toStatus,
        setBy: 'auto',
        ...createEventTime(new Date(at)),
      };
    });
  }

  #addSkill() {
    const {id, name, domain, description, presentation, cards} =
      getLibrarySkill(
        this.#librarySkillIds[
          this.skills.length % this.#librarySkillIds.length
        ],
      );
    const skill = createSkill({
      id: this.#random.drawId(),
      childId: this.#child.id,
      sourceLibraryId: id,
      sortOrder: getNextSortOrder(this.skills),
      name,
      domain,
      description,
      presentation,
    });
    this.skills.push(skill);
    cards.forEach((content, index) =>
      this.targets.push({
        skill,
        card: createCard({
          ...content,
          id: this.#random.drawId(),
          childId: skill.childId,
          skillId: skill.id,
          sortOrder: getNextSortOrder([], index),
        }),
        learningDayCount: this.#random.drawInteger(9, 28),
        firstTrialDate: null,
        teaching: [],
        maintenance: [],
      }),
    );
  }
}
