import {computeDayAggregate} from '~/services/dayAggregate';
import {computeProgressReport} from '~/services/progressReport';
import {
  createAbcEvent,
  createCard,
  createChild,
  createDay,
  createSkill,
  createTrial,
} from '~testing/factories';

import {renderProgressReport} from './renderProgressReport';

const renderWithText = text =>
  renderProgressReport(
    computeProgressReport({
      dateRange: {startDate: '2027-01-01', endDate: '2027-01-10'},
      abcEvents: [
        createAbcEvent({antecedent: text, behavior: text, consequence: text}),
      ],
      source: {
        child: createChild({firstName: text}),
        skills: [createSkill({id: 'skill', name: text, domain: text})],
        cards: [
          createCard({
            id: 'card',
            skillId: 'skill',
            targetResponse: text,
            status: 'mastered',
          }),
        ],
        annotations: [
          {date: '2027-01-02', type: 'event', skillId: null, label: text},
        ],
        aggregates: [
          computeDayAggregate(
            createDay({
              trials: [createTrial({cardId: 'card'})],
              statusChanges: [{cardId: 'card', toStatus: 'mastered'}],
            }),
          ),
        ],
      },
    }),
  );

describe('renderProgressReport', () => {
  it('escapes markup in every text that users type', () => {
    const html = renderWithText('<img src=x>');
    expect(html).not.toContain('<img');
    expect(html.match(/&lt;img src=x&gt;/g)).toHaveLength(10);
  });

  it('lists a line under the chart, with its date', () => {
    expect(renderWithText('Sick')).toContain(
      '>Sick: Jan\u00a02,\u00a02027</p>',
    );
  });

  it('prints a mastery date with its year and no-break spaces', () => {
    expect(renderWithText('Cow')).toContain('Cow (Jan\u00a010,\u00a02027)');
  });

  it('says that the mastered count covers only the range', () => {
    expect(renderWithText('Cow')).toContain(
      '<b>1</b> Cards mastered in these dates',
    );
  });

  it('keeps accents and other scripts', () => {
    expect(renderWithText('Zoë 李')).toContain(
      '<h1>Progress report: Zoë 李</h1>',
    );
  });
});
