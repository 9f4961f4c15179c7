export const SCREEN_NAMES = {
  home: 'Home',
  preTest: 'PreTest',
  test: 'Test',
  results: 'Results',
  history: 'History',
  sessionDetail: 'SessionDetail',
  trends: 'Trends',
  settings: 'Settings',
};
