/** Identifies the local rows of one project as seen by one token. */
export interface ProjectScope {
  credentialId: string;
  ref: string;
}
