import {format} from 'date-fns/format';

import {
  formatGoal,
  formatPercentOf,
  formatRecordName,
  listMarkerKeyEntries,
} from '~/common/Chart/formatGraph';
import {t} from '~/localization';
import {formatNumber} from '~/localization/formatNumber';
import {getCreditedCount} from '~/services/mastery';
import {getCardLabel} from '~/services/program';
import {CURRENT_LEVEL_DAY_COUNT} from '~/services/progressReport';
import {parseLocalDate} from '~/utils/dates';
import {html} from '~/utils/html';

import {progressReportStyle} from './progressReportStyle';
import {renderChartSvg} from './renderChartSvg';

// A printed date always has its year, and no-break spaces keep it on one line.
const formatPrintedDate = localDate =>
  format(parseLocalDate(localDate), 'MMM\u00a0d,\u00a0yyyy');

const formatScore = (count, {trialCount}) =>
  trialCount > 0
    ? formatPercentOf(count, trialCount)
    : t('dataExport.pdf.notMeasured');

const formatTrialTotal = ({trialCount, correctionCount}) =>
  formatNumber(trialCount + correctionCount);

/** `valuesByKey` maps a label's key under `dataExport.pdf` to its figure. */
const renderFigures = valuesByKey =>
  html`<div class="figures">
    ${Object.entries(valuesByKey).map(([key, value]) => html`<div><b>${value}</b> ${t(`dataExport.pdf.${key}`, {count: CURRENT_LEVEL_DAY_COUNT})}</div>`)}
  </div>`;

const renderMasteredCards = masteredCards =>
  masteredCards.length === 0
    ? html`<p class="note">${t('dataExport.pdf.noneMastered')}</p>`
    : html`<p>
        <b class="mastered">${t('dataExport.pdf.mastered')}</b>
        ${masteredCards.map(({card, localDate}) => `${getCardLabel(card)} (${formatPrintedDate(localDate)})`).join(', ')}
      </p>`;

const renderMarkerKey = graph =>
  listMarkerKeyEntries(graph, formatPrintedDate).map(
    ({type, text}) => html`<p class="marker ${type}">${text}</p>`,
  );

const renderSkill = ({
  skill,
  criteria,
  totalCounts,
  baselineCounts,
  currentCounts,
  graph,
  masteredCards,
}) => {
  const formatLevel = counts =>
    formatScore(getCreditedCount(counts, criteria), counts);
  return html`<section>
    <h2>${formatRecordName(skill, skill.name)}</h2>
    <p class="note">
      ${skill.domain} · ${t(`graphs.metrics.${graph.metric}`)} ·
      ${formatGoal(graph)}
    </p>
    ${renderFigures({baseline: formatLevel(baselineCounts), currentLevel: formatLevel(currentCounts), trials: formatTrialTotal(totalCounts)})}
    ${renderChartSvg(graph)} ${renderMarkerKey(graph)}
    ${renderMasteredCards(masteredCards)}
  </section>`;
};

const formatCommonTexts = texts =>
  texts.map(({text, count}) => `${text} (${count})`).join(', ') ||
  t('dataExport.pdf.notRecorded');

const renderBehaviorRow = ({behavior, count, antecedents, consequences}) =>
  html`<tr>
    ${[behavior, count, formatCommonTexts(antecedents), formatCommonTexts(consequences)].map(cell => html`<td>${cell}</td>`)}
  </tr>`;

const renderBehaviors = behaviors =>
  html`<section>
    <h2>${t('graphs.behaviors')}</h2>
    ${
      behaviors.length === 0
        ? html`<p class="note">${t('dataExport.pdf.noBehaviors')}</p>`
        : html`<table>
            <thead>
              <tr>
                ${['behavior', 'times', 'antecedents', 'consequences'].map(key => html`<th>${t(`dataExport.pdf.${key}`)}</th>`)}
              </tr>
            </thead>
            ${behaviors.map(renderBehaviorRow)}
          </table>`
    }
  </section>`;

/** Returns the HTML document of a result of `computeProgressReport`, for printing. */
export const renderProgressReport = ({
  child,
  dateRange,
  totalCounts,
  masteredCardCount,
  abcEventCount,
  skills,
  behaviors,
}) => {
  const title = t('dataExport.pdf.title', {name: child.firstName});
  return String(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <title>${title}</title>
          ${progressReportStyle}
        </head>
        <body>
          <p class="brand">${t('common.appName')}</p>
          <h1>${title}</h1>
          <p class="note">
            ${t('graphs.customRange', {startDate: formatPrintedDate(dateRange.startDate), endDate: formatPrintedDate(dateRange.endDate)})}
          </p>
          ${renderFigures({
            trials: formatTrialTotal(totalCounts),
            independent: formatScore(
              totalCounts.independentCorrectCount,
              totalCounts,
            ),
            cardsMastered: masteredCardCount,
            behaviorEvents: abcEventCount,
          })}
          ${skills.map(renderSkill)} ${renderBehaviors(behaviors)}
        </body>
      </html>`,
  );
};
