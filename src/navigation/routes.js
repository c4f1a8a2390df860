/** Screens of the root stack. Those that show one child take the param `childId`. */
export const ROUTES = {
  signIn: 'SignIn',
  children: 'Children',
  childForm: 'ChildForm',
  childHome: 'ChildHome',
  session: 'RunningSession',
  cardForm: 'CardForm',
  skillForm: 'SkillForm',
  cardListForm: 'CardListForm',
  settings: 'Settings',
  syncStatus: 'SyncStatus',
  credits: 'Credits',
};

/** Tabs of Child Home. */
export const TABS = {
  program: 'Program',
  session: 'Session',
  graphs: 'Graphs',
  reports: 'Reports',
};

/** Screens inside the Program tab. */
export const PROGRAM_ROUTES = {
  skills: 'Skills',
  library: 'Library',
  skillDetail: 'SkillDetail',
};
