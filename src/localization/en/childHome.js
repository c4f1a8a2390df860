export const childHome = {
  tabs: {
    Program: 'Program',
    Session: 'Session',
    Graphs: 'Graphs',
    Reports: 'Reports',
  },
};
