import { type Store, deleteDatabaseFile, listGenerations } from '../database';
import { type Instant, groupBy, sumBy, toCalendarDate } from '../lib';
import type { CorePorts, DatabaseFiles } from '../ports';
import {
  RESERVED_BYTE_COUNT,
  measureSnapshot,
  requireSpace,
  runWithStagingFile,
  writeSnapshot,
} from './staging';
import { getBackupState } from './status';

/** Counted per reason, so that a run of imports cannot evict the restore point from before an erasure. */
const MAX_COUNT_BY_REASON = { daily: 7, restore: 3, migration: 2, import: 3, sampleData: 1, erase: 2 };

/** The largest share of their own size plus the free space that restore points occupy. */
const MAX_SPACE_FRACTION = 0.25;

const FILE_NAME_PATTERN = /^restore-point-(\d+)-(\d+)-(\w+)\.db$/;

export type RestorePointReason = keyof typeof MAX_COUNT_BY_REASON;

interface MeasuredFile {
  fileName: string;
  byteCount: number;
}

interface DatedRestorePoint extends MeasuredFile {
  reason: RestorePointReason;
  createdAt: Instant;
  /** Orders restore points whatever the clock says. */
  sequenceNumber: number;
}

/** A `replaced` file is one that failed to open and that a restore superseded. Only the trader deletes it. */
export type RestorePoint = DatedRestorePoint | (MeasuredFile & { reason: 'replaced'; createdAt: null });

/** Lists the restore points, newest first, from file names alone. */
export async function listRestorePoints({ databaseFiles }: CorePorts): Promise<RestorePoint[]> {
  const { replacedFileNames } = await listGenerations(databaseFiles);
  const replacedFiles = await measureFiles(databaseFiles, replacedFileNames);
  return [
    ...(await listDatedRestorePoints(databaseFiles)),
    ...replacedFiles.map((file) => ({ ...file, reason: 'replaced' as const, createdAt: null })),
  ];
}

/** Copies the database to a restore point. Throws `storageLow` if it cannot fit. Not for use in a command. */
export function createRestorePoint(store: Store, reason: RestorePointReason): Promise<void> {
  return store.runFileTask((ports) => writeRestorePoint(ports, reason));
}

/** Creates today's restore point, unless it exists or nothing has changed since the last daily one. */
export async function createDailyRestorePoint(store: Store): Promise<void> {
  const { lastChangeAt } = await store.runQuery(getBackupState);
  if (lastChangeAt === null) return;
  await store.runFileTask(async (ports) => {
    const now = ports.clock.getTime();
    const points = await listDatedRestorePoints(ports.databaseFiles);
    const previousAt = points.find(({ reason }) => reason === 'daily')?.createdAt ?? 0;
    if (toCalendarDate(previousAt) === toCalendarDate(now)) return;
    if (lastChangeAt >= previousAt || previousAt > now) await writeRestorePoint(ports, 'daily');
  });
}

export function deleteRestorePoint({ databaseFiles }: CorePorts, { fileName }: RestorePoint): Promise<void> {
  return deleteDatabaseFile(databaseFiles, fileName);
}

/** Like `createRestorePoint`, before the store is open. */
export async function writeRestorePoint(ports: CorePorts, reason: RestorePointReason): Promise<void> {
  const { databaseFiles, clock } = ports;
  const createdAt = clock.getTime();
  const { currentFileName } = await listGenerations(databaseFiles);
  await reclaimSpace(ports, await measureSnapshot(databaseFiles, currentFileName));
  await runWithStagingFile(ports, async (fileName) => {
    await writeSnapshot(databaseFiles, currentFileName, fileName);
    await addRestorePoint(ports, fileName, reason, createdAt);
  });
}

/** Renames the closed database `fileName` to a restore point, and deletes those beyond the bounds. */
export async function addRestorePoint(
  ports: CorePorts,
  fileName: string,
  reason: RestorePointReason,
  createdAt: Instant,
): Promise<void> {
  const { databaseFiles } = ports;
  const [newestPoint] = await listDatedRestorePoints(databaseFiles);
  const sequenceNumber = (newestPoint?.sequenceNumber ?? 0) + 1;
  await databaseFiles.renameFile(fileName, `restore-point-${sequenceNumber}-${createdAt}-${reason}.db`);

  const points = await listDatedRestorePoints(databaseFiles);
  const excessPoints = points.filter((point) => point.reason === reason).slice(MAX_COUNT_BY_REASON[reason]);
  for (const point of excessPoints) await deleteRestorePoint(ports, point);

  const keptPoints = points.filter((point) => !excessPoints.includes(point));
  const usedByteCount = sumByteCounts(keptPoints);
  const maxByteCount = (usedByteCount + (await databaseFiles.getFreeByteCount())) * MAX_SPACE_FRACTION;
  await evictRestorePoints(ports, listEvictablePoints(keptPoints), usedByteCount - maxByteCount);
}

/** Deletes old restore points until `byteCount` fits, or none if that would not be enough. */
async function reclaimSpace(ports: CorePorts, byteCount: number): Promise<void> {
  const points = listEvictablePoints(await listDatedRestorePoints(ports.databaseFiles));
  const freeByteCount = await ports.databaseFiles.getFreeByteCount();
  requireSpace(byteCount, freeByteCount + sumByteCounts(points));
  await evictRestorePoints(ports, points, byteCount + RESERVED_BYTE_COUNT - freeByteCount);
}

/** Returns all but the newest of `points` in eviction order: oldest first, and the newest of each reason last. */
function listEvictablePoints(points: DatedRestorePoint[]): DatedRestorePoint[] {
  const pointsByReason = groupBy(points, ({ reason }) => reason);
  const getRank = (point: DatedRestorePoint): number =>
    Number(pointsByReason.get(point.reason)?.[0] === point);
  return points.slice(1).sort((a, b) => getRank(a) - getRank(b) || a.sequenceNumber - b.sequenceNumber);
}

async function evictRestorePoints(
  ports: CorePorts,
  points: RestorePoint[],
  byteCount: number,
): Promise<void> {
  let freedByteCount = 0;
  for (const point of points) {
    if (freedByteCount >= byteCount) return;
    await deleteRestorePoint(ports, point);
    freedByteCount += point.byteCount;
  }
}

async function listDatedRestorePoints(databaseFiles: DatabaseFiles): Promise<DatedRestorePoint[]> {
  const fileNames = (await databaseFiles.listFileNames()).filter((name) => FILE_NAME_PATTERN.test(name));
  return (await measureFiles(databaseFiles, fileNames))
    .flatMap((file) => {
      const [, sequenceNumber, createdAt, reason = ''] = FILE_NAME_PATTERN.exec(file.fileName) ?? [];
      if (!isReason(reason)) return [];
      return [{ ...file, reason, sequenceNumber: Number(sequenceNumber), createdAt: Number(createdAt) }];
    })
    .sort((a, b) => b.sequenceNumber - a.sequenceNumber);
}

function measureFiles(databaseFiles: DatabaseFiles, fileNames: string[]): Promise<MeasuredFile[]> {
  return Promise.all(
    fileNames.map(async (fileName) => ({ fileName, byteCount: await databaseFiles.getByteCount(fileName) })),
  );
}

function isReason(text: string): text is RestorePointReason {
  return text in MAX_COUNT_BY_REASON;
}

function sumByteCounts(files: MeasuredFile[]): number {
  return sumBy(files, (file) => file.byteCount);
}
