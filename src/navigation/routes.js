/** Screens of the root stack. Those that show one child take the param `childId`. */
export const ROUTES = {
  signIn: 'SignIn',
  children: 'Children',
  childForm: 'ChildForm',
  childHome: 'ChildHome',
};

/** Tabs of Child Home. */
export const TABS = {
  program: 'Program',
  session: 'Session',
  graphs: 'Graphs',
  reports: 'Reports',
};
