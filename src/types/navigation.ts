export type RouteParams = {
  Home: undefined;
  /** An ID that no project has yet starts a new book. */
  Editor: { projectId: string };
  Recording: { projectId: string };
  Settings: undefined;
  Help: undefined;
  About: undefined;
};
