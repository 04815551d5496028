export { transcriptFileName } from './fileName';
export { transcriptMarkdown, transcriptWriter } from './transcript';
export type { Meeting, Transcript, TranscriptWriter } from './transcript';
