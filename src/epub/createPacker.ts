import { createBufferedFile } from '@/media/bufferedFile';
import { computeCrc32 } from '@/media/crc32';
import type { PackedEpub, Packer } from '@/services/Packer';

import { appendNarration } from './packing/appendNarration';
import type { BuildContext } from './packing/buildContext';
import { BuildError } from './packing/BuildError';
import { createWorkReporter, getTotalWork, throwIfAborted } from './packing/buildProgress';
import { appendMediaFile } from './packing/mediaFiles';
import { type BuildPlan, type PackerServices, planBuild } from './packing/planBuild';
import { createZipAppender } from './zip/zipAppender';

export function createPacker(services: PackerServices): Packer {
  const { fileSystem } = services;
  return {
    async buildEpub(source, outputPath, onProgress, abortSignal) {
      try {
        const plan = await planBuild(services, source);
        throwIfAborted(abortSignal);
        const packedEpub = await writeEpub(plan, {
          fileSystem,
          bookDirectory: source.bookDirectory,
          output: createBufferedFile(fileSystem, outputPath),
          reportWork: createWorkReporter(getTotalWork(plan), onProgress, abortSignal),
        });
        throwIfAborted(abortSignal);
        return packedEpub;
      } catch (error) {
        await fileSystem.removePath(outputPath).catch(throwBuildError);
        return throwBuildError(error);
      }
    },
  };
}

async function writeEpub(plan: BuildPlan, context: BuildContext): Promise<PackedEpub> {
  const { output } = context;
  const zip = await createZipAppender(output, plan.textArchive);

  for (const { path, bytes } of plan.memoryEntries) {
    await zip.addStoredEntry(path, async () => {
      await output.appendBytes(bytes);
      return computeCrc32(bytes);
    });
  }
  const narration = await zip.addStoredEntry(plan.audioPath, () =>
    appendNarration(context, plan.audioFormat, plan.timedClips),
  );
  const crc32ByMediaId: Record<string, number> = {};
  for (const { path, mediaItem } of plan.mediaEntries) {
    const { crc32 } = await zip.addStoredEntry(path, () => appendMediaFile(context, mediaItem));
    crc32ByMediaId[mediaItem.id] = crc32;
  }
  await zip.closeArchive();

  return {
    byteLength: output.getByteLength(),
    durationMs: plan.durationMs,
    audioRange: narration.contentRange,
    crc32ByMediaId,
  };
}

function throwBuildError(error: unknown): never {
  throw error instanceof BuildError
    ? error
    : new BuildError({ reason: 'storage' }, String(error), { cause: error });
}
