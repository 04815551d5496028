import type { User } from '@meeting/core';
import { create } from 'zustand';
import { openSocket } from '@/api/socket';
import { device } from '@/platform/device';
import { randomId } from '@/platform/randomId';
import type { SyncActions } from '@/sync/actions';
import { systemClock } from '@/sync/clock';
import type { ArrivalListener } from '@/sync/roomsList';
import { createSessionSync } from '@/sync/sessionSync';
import { INITIAL_STATE, type SyncState } from '@/sync/state';
import { session } from './session';

export const useSync = create<SyncState>(() => INITIAL_STATE);

const sessionSync = createSessionSync(session, useSync, {
  device,
  clock: systemClock,
  randomId,
  openSocket,
});

export const sync: SyncActions = sessionSync.actions;

/** Keeps the signed-in user's rooms in step, until the returned function is called. */
export const startSync = (_user: User): (() => void) => sessionSync.start();

/** Hears live text messages from others whom I don't block. */
export const onMessageArrived = (listener: ArrivalListener): (() => void) =>
  sessionSync.onMessageArrived(listener);
