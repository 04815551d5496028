export { transcriptFileName } from './fileName';
export { transcriptMarkdown, transcriptWriter } from './transcript';
export type { Meeting } from './transcript';
