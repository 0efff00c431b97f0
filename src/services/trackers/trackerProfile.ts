import type { AvatarPreset } from '../../constants/avatarPresets';
import type { Tracker } from '../../db/schema';
import type { Result } from '../../utils/result';
import type { ServiceContext } from '../runtime/ServiceContext';

type AvatarPhoto = { kind: 'stored'; fileName: string } | { kind: 'picked'; uri: string };

/** What the user enters when naming or editing a tracker. */
export interface TrackerProfile {
  name: string;
  avatarPreset: AvatarPreset;
  photo: AvatarPhoto | null;
}

type ProfileColumns = Pick<Tracker, 'name' | 'avatarPreset' | 'avatarFileName'>;

export function getProfile({ name, avatarPreset, avatarFileName }: ProfileColumns): TrackerProfile {
  return {
    name,
    avatarPreset,
    photo: avatarFileName ? { kind: 'stored', fileName: avatarFileName } : null,
  };
}

/** Deletes a stored photo. A failure is logged, because it leaves only an unused file. */
export function discardPhoto({ adapters, tasks }: ServiceContext, fileName: string): Promise<void> {
  return tasks.runTask('Photo deletion', () => adapters.avatarStorage.deletePhoto(fileName));
}

/** Stores a picked photo and calls `writeRow`. The photo is deleted again if `writeRow` fails. */
export async function saveProfile<Outcome extends Result<unknown, string>>(
  context: ServiceContext,
  { name, avatarPreset, photo }: TrackerProfile,
  writeRow: (columns: ProfileColumns) => Outcome,
): Promise<Outcome> {
  if (photo?.kind !== 'picked') {
    return writeRow({ name, avatarPreset, avatarFileName: photo?.fileName ?? null });
  }
  const avatarFileName = await context.adapters.avatarStorage.savePhoto(photo.uri);
  let outcome: Outcome | undefined;
  try {
    outcome = writeRow({ name, avatarPreset, avatarFileName });
    return outcome;
  } finally {
    if (!outcome?.ok) await discardPhoto(context, avatarFileName);
  }
}
