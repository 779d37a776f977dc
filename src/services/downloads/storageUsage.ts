import {getFileHash} from '@sotto/domain/paths';

import type {FileEntry} from '../../device/files';

const MEGABYTE = 1_000_000;
const GIGABYTE = 1000 * MEGABYTE;

export interface StorageUsage {
  totalBytes: number;
  sessionBytes: number;
  musicBytes: number;
  otherBytes: number;
}

interface AudioOwner {
  audioPath: string | null;
}

function sumBytes(entries: FileEntry[]): number {
  return entries.reduce((totalBytes, entry) => totalBytes + entry.sizeBytes, 0);
}

function sumOwnedBytes(entries: FileEntry[], owners: AudioOwner[]): number {
  const hashes = new Set(
    owners.map(({audioPath}) => audioPath && getFileHash(audioPath)),
  );
  return sumBytes(entries.filter(({name}) => hashes.has(name.split('.')[0])));
}

export function calculateStorageUsage(
  entries: FileEntry[],
  sessions: AudioOwner[],
  musicTracks: AudioOwner[],
): StorageUsage {
  const totalBytes = sumBytes(entries);
  const sessionBytes = sumOwnedBytes(entries, sessions);
  const musicBytes = sumOwnedBytes(entries, musicTracks);
  return {
    totalBytes,
    sessionBytes,
    musicBytes,
    otherBytes: totalBytes - sessionBytes - musicBytes,
  };
}

/** Decimal units, as the phone's own storage settings use. */
export function formatBytes(byteCount: number): string {
  return byteCount < GIGABYTE
    ? `${Number((byteCount / MEGABYTE).toFixed(1))} MB`
    : `${(byteCount / GIGABYTE).toFixed(2)} GB`;
}
