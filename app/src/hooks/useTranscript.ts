import { transcriptFileName, transcriptMarkdown } from '@meeting/core/export';
import useSWR, { type SWRResponse } from 'swr';
import { hasCode } from '@/api/errors';
import { api } from '@/stores/session';
import type { RoomCopy } from '@/sync/state';
import { deviceTimeZone } from '@/utils/dates';
import { useIsOffline } from './useIsOffline';
import { useRoom } from './useRoom';

interface Transcript {
  fileName: string;
  markdown: string;
  /** The room's version when it was asked for. */
  version: number;
  /** Made from this device's copy, which may lack messages. */
  fromCache: boolean;
}

function nullIfOffline(error: unknown): null {
  if (hasCode(error, 'offline')) return null;
  throw error;
}

async function makeTranscript(copy: RoomCopy, offline: boolean): Promise<Transcript> {
  const timeZone = deviceTimeZone();
  const fileName = transcriptFileName(copy.room, timeZone);
  const served = offline ? null : await api.exportRoom(copy.room.id, timeZone).catch(nullIfOffline);
  const markdown =
    served ?? transcriptMarkdown({ ...copy, messages: copy.timeline.messages, timeZone });
  return { fileName, markdown, version: copy.version, fromCache: served === null };
}

interface TranscriptSource {
  preview: SWRResponse<Transcript>;
  /** The preview, or a new transcript if the meeting has gone on since. */
  latest: () => Promise<Transcript>;
}

export function useTranscript(): TranscriptSource {
  const copy = useRoom((whole) => whole);
  const offline = useIsOffline();
  const make = (): Promise<Transcript> => makeTranscript(copy, offline);
  const preview = useSWR(['transcript', offline], make, { revalidateOnFocus: false });
  return {
    preview,
    async latest() {
      if (preview.data?.version === copy.version) return preview.data;
      const transcript = await make();
      await preview.mutate(transcript, { revalidate: false });
      return transcript;
    },
  };
}
