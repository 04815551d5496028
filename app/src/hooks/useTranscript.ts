import { transcriptFileName, transcriptMarkdown } from '@meeting/core/export';
import useSWR, { type SWRResponse } from 'swr';
import { hasCode } from '@/api/errors';
import { api } from '@/stores/session';
import type { RoomCopy } from '@/sync/state';
import { deviceTimeZone } from '@/utils/dates';
import { useIsOffline, useRoom } from './useRoom';

export interface Transcript {
  fileName: string;
  markdown: string;
  /** Made from this device's copy, which may lack messages. */
  fromCache: boolean;
}

async function makeTranscript(copy: RoomCopy): Promise<Transcript> {
  const timeZone = deviceTimeZone();
  const fileName = transcriptFileName(copy.room, timeZone);
  try {
    return { fileName, markdown: await api.exportRoom(copy.room.id, timeZone), fromCache: false };
  } catch (error) {
    if (!hasCode(error, 'offline')) throw error;
    const markdown = transcriptMarkdown({ ...copy, messages: copy.timeline.messages, timeZone });
    return { fileName, markdown, fromCache: true };
  }
}

export function useTranscript(): SWRResponse<Transcript> {
  const copy = useRoom((whole) => whole);
  return useSWR(['transcript', useIsOffline()], () => makeTranscript(copy), {
    revalidateOnFocus: false,
  });
}
