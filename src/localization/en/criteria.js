export const criteria = {
  fields: {
    acquiredPct: 'Acquired at (%\u00a0correct)',
    acquiredSessions: 'Sessions in a row to acquire',
    masteredPct: 'Mastered at (%\u00a0correct)',
    masteredSessions: 'Sessions in a row to master',
    minTrialsPerSession: 'Minimum trials per session',
    requireIndependent: 'Only independent answers count',
    requireDifferentDays: 'Sessions must be on different days',
  },
  hints: {
    allTrials_one: 'With 1 trial, {{percent}}% means that one is correct.',
    allTrials_other: 'With {{count}} trials, {{percent}}% means all {{count}}.',
    someTrials:
      'With {{count}} trials, {{percent}}% means {{correctCount}} correct.',
    acquiredSessions: 'Acquired: the child can do it.',
    masteredSessions: 'Mastered: the child does it reliably.',
    minTrialsPerSession:
      'A session counts for a card only with this many trials of it.',
    requireIndependent:
      'An answer that needed a prompt doesn’t count as correct.',
    requireDifferentDays:
      'Only the first session that counts each day is used.',
  },
};
